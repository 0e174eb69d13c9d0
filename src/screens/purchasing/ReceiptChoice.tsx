import {returnableOf, type Receipt} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../components';
import {useHistory} from '../../hooks/useHistory';
import {useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

const NOT_LISTED = 'notListed';
const NAMED_PRODUCTS = 3;

type Props = {
  /** Until there is one, every supplier's receipts are offered. */
  supplierId: string | undefined;
  /** Null once the user has said that the receipt isn't there. */
  value: string | null | undefined;
  error: string | null;
  onChange(receipt: Receipt | null): void;
};

/** Picks the receipt that goods came with, of those that have some left to send back. */
export function ReceiptChoice({supplierId, value, error, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const products = useTable('products');
  const suppliers = useTable('suppliers');
  const {rows} = useHistory('receipts', {where: supplierId ? {supplierId} : {}});
  const leftOf = (receipt: Receipt): Receipt['lines'] =>
    receipt.lines.filter(line => returnableOf(line) > 0);

  const options = rows
    .filter(receipt => !receipt.reversalId && leftOf(receipt).length > 0)
    .map(receipt => ({
      id: receipt.id,
      title: [receipt.number ?? t('sync.waitingToSend'), receipt.deliveryNote]
        .filter(Boolean)
        .join(' · '),
      detail: [
        ...(supplierId ? [] : [suppliers[receipt.supplierId]?.name]),
        format.day(format.dayOf(receipt.createdAt)),
        ...leftOf(receipt)
          .slice(0, NAMED_PRODUCTS)
          .map(line => products[line.productId]?.name),
      ].join(' · '),
    }));
  return (
    <ChoiceField
      label={t('purchasing.cameWith')}
      placeholder={t('purchasing.chooseReceipt')}
      options={[...options, {id: NOT_LISTED, title: t('purchasing.receiptNotListed')}]}
      value={value === null ? NOT_LISTED : value}
      error={error}
      onChange={id => onChange(rows.find(receipt => receipt.id === id) ?? null)}
    />
  );
}
