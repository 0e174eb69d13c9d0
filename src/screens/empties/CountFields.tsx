import type {TypeCount} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldError, NumberField} from '../../components';
import {useBalance, type EmptiesType} from './useTypes';

type Props = {
  holderId: string;
  types: EmptiesType[];
  value: TypeCount[];
  error?: string | null;
  onChange(lines: TypeCount[]): void;
};

/** They start empty, so that a figure which nobody has looked at is never taken for a count. */
export function CountFields({holderId, types, value, error, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const booked = useBalance(holderId);

  function setCount(typeId: string, qty: number | null): void {
    const others = value.filter(line => line.typeId !== typeId);
    onChange(qty === null ? others : [...others, {typeId, qty}]);
  }

  return (
    <>
      {!!error && <FieldError error={error} />}
      {types
        .filter(({id, archived}) => !archived || booked[id])
        .map(({id, name}) => (
          <NumberField
            key={id}
            label={name}
            hint={t('empties.booked', {count: booked[id] ?? 0})}
            value={value.find(line => line.typeId === id)?.qty ?? null}
            onChange={qty => setCount(id, qty)}
          />
        ))}
    </>
  );
}
