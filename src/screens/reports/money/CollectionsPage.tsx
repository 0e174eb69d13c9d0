import type {CashAccounted, Collected} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, KeyValue, ListRow} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import {ChartCard} from '../chart/ChartCard';
import {useDayBars} from '../chart/useDayBars';
import {ReportPage} from '../frame/ReportPage';
import {useNames} from '../frame/useNames';
import {useReport} from '../frame/useReport';
import {amountOf} from '../frame/useShareCsv';
import type {MoneyViewProps} from './MoneyView';

function Takings({collected}: {collected: Collected & CashAccounted}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      <KeyValue
        label={t('reports.kinds.cash')}
        value={format.money(collected.cashCents)}
        tone="good"
      />
      <KeyValue label={t('reports.kinds.transfer')} value={format.money(collected.transferCents)} />
      <Divider />
      {collected.refundedCents !== 0 && (
        <KeyValue label={t('cash.refunded')} value={format.money(collected.refundedCents)} />
      )}
      <KeyValue label={t('cash.handedIn')} value={format.money(collected.handedInCents)} />
      {collected.writtenOffCents !== 0 && (
        <KeyValue label={t('cash.writtenOff')} value={format.money(collected.writtenOffCents)} />
      )}
      <KeyValue
        label={t('cash.stillHeld')}
        value={format.money(collected.heldCents)}
        tone={collected.heldCents === 0 ? undefined : 'warning'}
      />
    </>
  );
}

export function CollectionsPage({period, filter}: MoneyViewProps): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const barsOf = useDayBars();
  const nameOf = useNames('members', 'id');
  const report = useReport('collections', period);
  const shownPeriod = report.shown?.period ?? period;
  return (
    <ReportPage
      title={t('reports.collections.title')}
      report={report}
      filter={filter}
      summary={({answer: {totals}}) => (
        <ChartCard
          label={t('reports.collections.view')}
          figure={format.wholeMoney(totals.totalCents)}
          badge={{
            label: t('reports.collections.payments', {count: totals.payments}),
            tone: 'quiet',
          }}
          bars={barsOf(shownPeriod, totals.days)}
          measure="cents">
          <Takings collected={totals} />
        </ChartCard>
      )}
      keyExtractor={person => person.id}
      renderItem={person => (
        <Card onPress={() => go.to('CollectedBy', {userId: person.id, ...shownPeriod})}>
          <ListRow
            icon="account-cash"
            title={nameOf(person)}
            detail={t('reports.collections.payments', {count: person.payments})}
            trailing={format.money(person.totalCents)}
          />
          <Divider />
          <Takings collected={person} />
        </Card>
      )}
      textOf={nameOf}
      tableOf={({rows}) => [
        [
          t('reports.columns.person'),
          t('reports.columns.payments'),
          t('reports.kinds.cash'),
          t('reports.kinds.transfer'),
          t('reports.columns.total'),
          t('cash.refunded'),
          t('cash.handedIn'),
          t('cash.writtenOff'),
          t('cash.stillHeld'),
        ],
        ...rows.map(person => [
          nameOf(person),
          person.payments,
          ...[person.cashCents, person.transferCents, person.totalCents].map(amountOf),
          ...[
            person.refundedCents,
            person.handedInCents,
            person.writtenOffCents,
            person.heldCents,
          ].map(amountOf),
        ]),
      ]}
      empty={{
        icon: 'cash',
        title: t('reports.collections.none'),
        text: t('reports.collections.noneText'),
      }}
      note={t('reports.collections.note')}
    />
  );
}
