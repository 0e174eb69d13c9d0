import {uncreditedOf, type CreditedLine, type SalesReturn} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Footer, KeyValue, ListRow, Page, RowGroup} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useShareNote} from '../../../hooks/useShareNote';
import {useName, useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {PostedHead} from '../../shared/PostedHead';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {WithRecord} from '../../shared/WithRecord';
import {UnknownCreditNotice} from './UnknownCreditNotice';
import {useIsCreditKnown} from './useIsCreditKnown';

type LineWords = {title: string; detail: string; trailing?: string};

function SalesReturnPage({taken}: {taken: SalesReturn}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const shareNote = useShareNote();
  const products = useTable('products');
  const customer = useName('customers', taken.customerId);
  const takenBy = useName('members', taken.createdBy);
  const isCreditKnown = useIsCreditKnown(taken);
  const credit = isCreditKnown
    ? t('returns.creditOf', {amount: format.money(taken.creditCents)})
    : t('returns.creditToFollow');

  function wordsOf(line: CreditedLine): LineWords {
    const title = `${format.number(line.qty)} × ${products[line.productId]?.name ?? ''}`;
    const reason = t(`purchasing.reasons.${line.reason}`);
    if (!isCreditKnown) return {title, detail: reason};
    const details = [
      reason,
      line.qtyCredited > 0 && t('catalogue.each', {price: format.money(line.priceCents)}),
      uncreditedOf(line) > 0 && t('returns.noCredit', {count: uncreditedOf(line)}),
    ];
    return {
      title,
      detail: details.filter(Boolean).join(' · '),
      trailing: format.money(line.qtyCredited * line.priceCents),
    };
  }

  const lines = taken.lines.map(wordsOf);

  function share(): Promise<void> {
    return shareNote(t('returns.return'), taken, [
      [`${t('customers.customer')}: ${customer}`, `${t('returns.takenBy')}: ${takenBy}`],
      lines.map(({title, detail}) => `${title} (${detail})`),
      [credit],
    ]);
  }

  return (
    <Page
      header={<ScreenHeader title={t('returns.return')} subtitle={customer} />}
      footer={
        <Footer>
          <Button variant="soft" icon="share-variant" label={t('shell.share')} onPress={share} />
          <Button label={t('kit.done')} onPress={go.back} />
        </Footer>
      }>
      <PostedHead
        document={taken}
        place={useName('warehouses', taken.warehouseId)}
        badge={{label: credit, tone: isCreditKnown ? 'good' : 'quiet'}}
      />
      {!isCreditKnown && <UnknownCreditNotice />}
      <RowGroup>
        {lines.map((line, index) => (
          <ListRow key={index} {...line} />
        ))}
      </RowGroup>
      <Card>
        {isCreditKnown && (
          <KeyValue
            label={t('returns.credit')}
            value={format.money(taken.creditCents)}
            tone="good"
          />
        )}
        <KeyValue label={t('returns.takenBy')} value={takenBy} />
      </Card>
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
