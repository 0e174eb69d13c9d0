import {
  creditOf,
  stands,
  uncreditedOf,
  type CreditedLine,
  type SalesReturn,
} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, KeyValue, ListRow, Page, RowGroup} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useShareNote} from '../../../hooks/useShareNote';
import {useName, useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {PostedHead} from '../../shared/PostedHead';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {ShareFooter} from '../../shared/ShareFooter';
import {usePriceWords} from '../../shared/usePriceWords';
import {useProductWords} from '../../shared/useProductWords';
import {useVoiding} from '../../shared/useVoiding';
import {VoidHead} from '../../shared/VoidHead';
import {WithRecord} from '../../shared/WithRecord';
import {useAccountActions} from '../useAccountActions';
import {UnknownCreditNotice} from './UnknownCreditNotice';
import {useIsCreditKnown} from './useIsCreditKnown';

type LineWords = {title: string; details: string[]; trailing?: string};

function SalesReturnPage({taken}: {taken: SalesReturn}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const priceWords = usePriceWords();
  const words = useProductWords();
  const shareNote = useShareNote();
  const products = useTable('products');
  const customer = useName('customers', taken.customerId);
  const place = useName('warehouses', taken.warehouseId);
  const takenBy = useName('members', taken.createdBy);
  const isCreditKnown = useIsCreditKnown(taken);
  const voiding = useVoiding('salesReturnVoid', taken, {salesReturnId: taken.id});
  const menu = [...useAccountActions(taken.customerId, taken.number), voiding.action];
  const credit = isCreditKnown
    ? t('returns.creditOf', {amount: format.money(taken.creditCents)})
    : t('returns.creditToFollow');

  function wordsOf(line: CreditedLine): LineWords {
    const product = products[line.productId];
    const title = product?.name ?? '';
    const goods = `${words.cases(line.qty, product)} · ${t(`purchasing.reasons.${line.reason}`)}`;
    if (!isCreditKnown) return {title, details: [goods]};
    const details = [
      goods,
      priceWords.sum(line.credits, product),
      uncreditedOf(line) > 0 ? t('returns.noCredit', {count: uncreditedOf(line)}) : '',
    ];
    return {
      title,
      details: details.filter(Boolean),
      trailing: format.money(creditOf(line)),
    };
  }

  const lines = taken.lines.map(wordsOf);

  function share(): Promise<void> {
    return shareNote(t('returns.return'), taken, [
      [!stands(taken) && `${t('returns.statuses.voided')}: ${taken.voidReason}`],
      [`${t('customers.customer')}: ${customer}`, `${t('returns.takenBy')}: ${takenBy}`],
      lines.map(({title, details}) => `${title} (${details.join(' · ')})`),
      [credit],
    ]);
  }

  function enterAgain(): void {
    const {id, customerId, warehouseId} = taken;
    const returned = taken.lines.map(({productId, qty, reason}) => ({productId, qty, reason}));
    go.instead('SalesReturnForm', {
      initial: {customerId, warehouseId, lines: returned, replacesId: id},
    });
  }

  return (
    <Page
      header={
        <ScreenHeader
          title={t('returns.return')}
          subtitle={[taken.number, customer].filter(Boolean).join(' · ')}
          menu={menu}
        />
      }
      footer={<ShareFooter onShare={share} />}>
      {stands(taken) && (
        <PostedHead
          document={taken}
          place={place}
          badge={{label: credit, tone: isCreditKnown ? 'good' : 'quiet'}}
        />
      )}
      <VoidHead
        document={taken}
        onEnterAgain={enterAgain}
        onOpen={id => go.instead('SalesReturn', {id})}
      />
      {!isCreditKnown && <UnknownCreditNotice />}
      <RowGroup>
        {lines.map(({details, ...line}, index) => (
          <ListRow key={index} {...line} detail={details.join('\n')} />
        ))}
      </RowGroup>
      <Card>
        {isCreditKnown && (
          <KeyValue
            label={t('returns.credit')}
            value={format.money(taken.creditCents)}
            tone={stands(taken) ? 'good' : 'quiet'}
          />
        )}
        <KeyValue label={t('returns.takenBy')} value={takenBy} />
      </Card>
      {voiding.sheet}
    </Page>
  );
}

export function SalesReturnScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="salesReturns" id={id}>
      {taken => <SalesReturnPage taken={taken} />}
    </WithRecord>
  );
}
