import type {UnpaidOrder} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Checkbox, Notice, RowGroup, SectionTitle, Text} from '../../../components';
import {useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';

type Props = {unpaid: UnpaidOrder[]; value: string[]; onChange(orderIds: string[]): void};

export function InvoiceChoice({unpaid, value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const orders = useTable('orders');
  if (unpaid.length === 0) {
    return <Notice tone="quiet" title={t('money.noInvoices')} detail={t('money.noInvoicesText')} />;
  }

  function checkboxOf({orderId, number, signedAt, dueCents}: UnpaidOrder): ReactElement {
    const name = number ?? orders[orderId]?.number ?? t('orders.order');
    const day = signedAt && format.day(format.dayOf(signedAt));
    return (
      <Checkbox
        key={orderId}
        label={`${name} · ${format.money(dueCents)}`}
        hint={day ? t('money.signedOn', {day}) : t('money.notSigned')}
        value={value.includes(orderId)}
        onChange={isOn => onChange(isOn ? [...value, orderId] : value.filter(id => id !== orderId))}
      />
    );
  }

  const tickAll = (): void => onChange(unpaid.map(order => order.orderId));
  return (
    <>
      <SectionTitle
        title={t('money.invoices')}
        action={unpaid.length > 1 ? {label: t('money.tickAll'), onPress: tickAll} : undefined}
      />
      <RowGroup>{unpaid.map(checkboxOf)}</RowGroup>
      <Text variant="detail">{t('money.invoicesHint')}</Text>
    </>
  );
}
