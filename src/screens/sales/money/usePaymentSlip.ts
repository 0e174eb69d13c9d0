import {balanceOf, leftOverOf, type Payment} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useCredit} from '../../../hooks/useCredit';
import {useShareNote} from '../../../hooks/useShareNote';
import {useName, useRow} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {useInvoiceWords} from './useInvoiceWords';

type Entry = {label: string; value: string};

/** One use of the money: an invoice, or the rest. */
type Part = Entry & {detail: string; open?(): void};

/** A receipt's words, the same on the screen and in the shared text. */
type SlipWords = {facts: Entry[]; parts: Part[]; share(): Promise<void>};

const asLine = ({label, value}: Entry): string => `${label}: ${value}`;

export function usePaymentSlip(payment: Payment): SlipWords {
  const {t} = useTranslation();
  const {money} = useFormat();
  const wordsOf = useInvoiceWords();
  const shareNote = useShareNote('payments');
  const {customerId, amountCents, orderIds, forOrderId, voidedAt} = payment;
  const customer = useName('customers', customerId);
  const account = useRow('customerAccounts', customerId);
  const {unsignedCents = 0} = useCredit(customerId) ?? {};
  const iou = useRow('ious', payment.iouId);

  const facts: Entry[] = [
    {label: t('money.method'), value: t(`money.methods.${payment.method}`)},
    {label: t('money.receivedBy'), value: useName('members', payment.handledBy)},
  ];
  if (iou?.number) facts.push({label: t('money.iou'), value: iou.number});
  if (account) {
    const label = t(balanceOf(account) < 0 ? 'money.paidAheadNow' : 'money.balanceNow');
    facts.push({label, value: money(Math.abs(balanceOf(account)))});
  }
  if (unsignedCents > 0) facts.push({label: t('money.unsigned'), value: money(unsignedCents)});

  function usesOfMoney(): Part[] {
    const covered = payment.covers.map(cover => ({...wordsOf(cover), value: money(cover.cents)}));
    const restCents = leftOverOf(payment);
    if (restCents === 0) return covered;
    const waits = account?.unsigned.some(({orderId}) =>
      [forOrderId, ...orderIds].includes(orderId),
    );
    const rest = waits
      ? {label: t('money.forOrder'), detail: t('money.forOrderText')}
      : {label: t('money.leftOver'), detail: t('money.leftOverText')};
    return [...covered, {...rest, value: money(restCents)}];
  }

  const parts = voidedAt ? [] : usesOfMoney();
  const head = [
    {label: t('customers.customer'), value: customer},
    {label: t('money.amount'), value: money(amountCents)},
  ];
  return {
    facts,
    parts,
    share: () =>
      shareNote(t('money.receipt'), payment, [
        [!!voidedAt && `${t('money.void')}: ${payment.voidReason}`],
        [...head, ...facts].map(asLine),
        [parts.length > 0 && t('money.covers'), ...parts.map(asLine)],
      ]),
  };
}
