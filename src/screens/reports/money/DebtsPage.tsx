import {debtAges, over30Of, type CustomerDebt, type Debt, type DebtAge} from '@draybook/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, KeyValue, ListRow, ProgressBar} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import type {Tone} from '../../../theme';
import {ChartCard} from '../chart/ChartCard';
import {ReportPage} from '../frame/ReportPage';
import {useNames} from '../frame/useNames';
import {useReport} from '../frame/useReport';
import {amountOf} from '../frame/useShareCsv';
import type {MoneyViewProps} from './MoneyView';

const tones: Record<DebtAge, Tone> = {
  upTo7: 'good',
  upTo30: 'accent',
  upTo60: 'warning',
  over60: 'bad',
};

function AgesCard({totals, day}: {totals: Debt; day: string}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const over30 = over30Of(totals);
  return (
    <ChartCard
      label={t('reports.debts.owedOn', {day: format.day(day)})}
      figure={format.wholeMoney(totals.balanceCents)}
      measure="cents"
      bars={debtAges.map(age => ({
        label: t(`reports.debts.shortAges.${age}`),
        title: t(`reports.debts.ages.${age}`),
        value: totals[age],
        tone: tones[age],
      }))}>
      <KeyValue
        label={t('reports.debts.over30')}
        value={format.money(over30)}
        tone={over30 > 0 ? 'warning' : undefined}
      />
      {totals.creditCents > 0 && (
        <KeyValue label={t('reports.debts.credit')} value={format.money(-totals.creditCents)} />
      )}
    </ChartCard>
  );
}

const DebtCard = memo(function DebtCard({
  debt,
  name,
}: {
  debt: CustomerDebt;
  name: string;
}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const oldest = debtAges.filter(age => debt[age] > 0).at(-1);
  return (
    <Card onPress={() => go.to('Customer', {id: debt.id})}>
      <ListRow
        icon="store"
        tone={oldest ? tones[oldest] : 'quiet'}
        title={name}
        detail={
          oldest
            ? `${t(`reports.debts.ages.${oldest}`)}: ${format.wholeMoney(debt[oldest])}`
            : t('reports.debts.credit')
        }
        trailing={format.money(debt.balanceCents)}
      />
      {oldest && (
        <ProgressBar
          total={debt.balanceCents + debt.creditCents}
          segments={debtAges.map(age => ({value: debt[age], tone: tones[age]}))}
        />
      )}
      {oldest && debt.creditCents > 0 && (
        <KeyValue label={t('reports.debts.credit')} value={format.money(-debt.creditCents)} />
      )}
    </Card>
  );
});

export function DebtsPage({period, filter}: MoneyViewProps): ReactElement {
  const {t} = useTranslation();
  const nameOf = useNames('customers', 'id');
  return (
    <ReportPage
      title={t('reports.debts.title')}
      report={useReport('receivables', period)}
      filter={filter}
      summary={shown => <AgesCard totals={shown.answer.totals} day={shown.period.to} />}
      keyExtractor={debt => debt.id}
      renderItem={debt => <DebtCard debt={debt} name={nameOf(debt)} />}
      textOf={nameOf}
      tableOf={({rows}) => [
        [
          t('reports.columns.customer'),
          ...debtAges.map(age => t(`reports.debts.ages.${age}`)),
          t('reports.debts.credit'),
          t('reports.columns.balance'),
        ],
        ...rows.map(debt => [
          nameOf(debt),
          ...debtAges.map(age => amountOf(debt[age])),
          amountOf(-debt.creditCents),
          amountOf(debt.balanceCents),
        ]),
      ]}
      empty={{
        icon: 'cash-check',
        title: t('reports.debts.none'),
        text: t('reports.debts.noneText'),
      }}
      note={t('reports.debts.note')}
    />
  );
}
