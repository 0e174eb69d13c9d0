import {limits, plus, type TypeCount} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListRow, RowGroup, Stepper} from '../../../components';
import {useByName, useRow} from '../../../hooks/workspace';
import {SignChoice, type Sign} from './SignChoice';

type Props = {
  customerId: string | undefined;
  value: TypeCount[] | undefined;
  onChange(counts: TypeCount[]): void;
};

/** Most adjustments are about money alone, so this part opens on request. */
export function PackagingAdjustment({customerId, value, onChange}: Props): ReactElement | null {
  const {t} = useTranslation();
  const types = useByName('packagingTypes');
  const held = useRow('customerAccounts', customerId)?.packaging;
  const [sign, setSign] = useState<Sign>(value?.some(({qty}) => qty < 0) ? -1 : 1);
  if (types.length === 0) return null;
  if (!value) {
    return (
      <Button
        variant="soft"
        icon="package-variant"
        label={t('corrections.adjustPackaging')}
        onPress={() => onChange([])}
      />
    );
  }

  const counts = plus({}, value);
  const turn = (next: Sign): void => {
    setSign(next);
    onChange(value.map(({typeId, qty}) => ({typeId, qty: next * Math.abs(qty)})));
  };
  const set = (typeId: string, qty: number): void =>
    onChange([...value.filter(count => count.typeId !== typeId), {typeId, qty: sign * qty}]);

  return (
    <>
      <SignChoice of="holds" value={sign} onChange={turn} />
      <RowGroup>
        {types.map(({id, name}) => (
          <ListRow
            key={id}
            title={name}
            detail={held && t('returns.packaging.onAccount', {count: held[id] ?? 0})}
            trailing={
              <Stepper
                compact
                label={name}
                value={Math.abs(counts[id] ?? 0)}
                onChange={qty => set(id, qty)}
                max={limits.qty}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
