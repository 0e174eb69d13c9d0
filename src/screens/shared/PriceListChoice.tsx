import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useInUse} from '../../hooks/useInUse';
import {useMay} from '../../hooks/workspace';
import {NamedChoice} from './NamedChoice';

type Props = {label: string; value: string | null | undefined; onChange(id: string | null): void};

/** A company without price lists doesn't see it. Who can't choose sees only a list that is set. */
export function PriceListChoice({label, value, onChange}: Props): ReactElement | null {
  const {t} = useTranslation();
  const lists = useInUse('priceLists', value);
  const mayChoose = useMay('priceList');
  if (lists.length === 0 || (!mayChoose && !value)) return null;
  return (
    <NamedChoice
      label={label}
      icon="tag-multiple"
      rows={[{id: '', name: t('catalogue.priceLists.standard')}, ...lists]}
      disabled={!mayChoose}
      value={value ?? ''}
      onChange={id => onChange(id || null)}
    />
  );
}
