import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useChooseOnceMade} from '../../hooks/useChooseOnceMade';
import {useGo} from '../../hooks/useGo';
import {useInUse} from '../../hooks/useInUse';
import {NamedChoice} from '../shared/NamedChoice';

type Props = {label: string; value: string | null | undefined; onChange(id: string | null): void};

export function PackagingChoice({label, value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const types = useInUse('packagingTypes', value);
  const idOfNew = useChooseOnceMade(types, onChange);
  return (
    <NamedChoice
      label={label}
      rows={[{id: '', name: t('catalogue.noDeposit')}, ...types]}
      value={value ?? ''}
      onChange={id => onChange(id || null)}
      create={{
        label: t('catalogue.newPackagingType'),
        onPress: () => go.to('PackagingTypeForm', {initial: {id: idOfNew()}}),
      }}
    />
  );
}
