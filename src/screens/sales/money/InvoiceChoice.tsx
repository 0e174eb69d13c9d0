import type {UnpaidOrder} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Checkbox, Notice, RowGroup, SectionTitle, Text} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';
import {useInvoiceWords} from './useInvoiceWords';

type Props = {unpaid: UnpaidOrder[]; value: string[]; onChange(orderIds: string[]): void};

export function InvoiceChoice({unpaid, value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const wordsOf = useInvoiceWords();
  const format = useFormat();
  if (unpaid.length === 0) {
    return <Notice tone="quiet" title={t('money.noInvoices')} detail={t('money.noInvoicesText')} />;
  }

  function checkboxOf(order: UnpaidOrder): ReactElement {
    const {orderId, dueCents} = order;
    const {label, detail} = wordsOf(order);
    return (
      <Checkbox
        key={orderId}
        label={`${label} · ${format.money(dueCents)}`}
        hint={detail}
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
