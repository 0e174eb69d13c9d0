import {balanceOf, type Customer, type CustomerAccount} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useShareText} from '../../hooks/useShareNote';
import {useTable, useWorkspace} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useInvoiceWords} from '../sales/money/useInvoiceWords';

/** Shares what this phone knows of a store's account now, as text. */
export function useAccountNote(customer: Customer, account: CustomerAccount): () => Promise<void> {
  const {t} = useTranslation();
  const {money, number} = useFormat();
  const {clock} = useWorkspace();
  const shareText = useShareText();
  const wordsOf = useInvoiceWords();
  const types = useTable('packagingTypes');

  return () => {
    const balance = balanceOf(account);
    const unpaid = account.invoices.map(invoice => {
      const {label, detail} = wordsOf(invoice);
      return `${label} (${detail}): ${money(invoice.dueCents)}`;
    });
    const held = Object.entries(account.packaging).map(
      ([id, qty]) => `${types[id]?.name}: ${number(qty)}`,
    );
    return shareText(t('downloads.statement'), clock.now().toISOString(), [
      [
        `${t('customers.customer')}: ${customer.name}`,
        `${t(balance < 0 ? 'money.paidAhead' : 'money.balance')}: ${money(Math.abs(balance))}`,
      ],
      unpaid,
      [held.length > 0 && t('customers.packagingOwed'), ...held],
    ]);
  };
}
