import {openIousOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Checkbox, RowGroup, SectionTitle} from '../../../components';
import {useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';

type Props = {
  customerId: string;
  value: string | null | undefined;
  onChange(iouId: string | null): void;
};

export function IouChoice({customerId, value, onChange}: Props): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const open = openIousOf(useTable('ious'), customerId);
  if (open.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('money.settlesIou')} />
      <RowGroup>
        {open.map(({id, number, amountCents, paidCents, dueDate}) => (
          <Checkbox
            key={id}
            label={`${number} · ${format.money(amountCents - paidCents)}`}
            hint={`${t('money.dueDate')}: ${format.day(dueDate)}`}
            value={id === value}
            onChange={isOn => onChange(isOn ? id : null)}
          />
        ))}
      </RowGroup>
    </>
  );
}
