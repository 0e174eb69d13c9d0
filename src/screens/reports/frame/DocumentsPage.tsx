import {sumOf, type CollectedPayment, type SalesDocument} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Figures, ListRow, type IconName} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import {Amount} from './Amount';
import {ReportPage} from './ReportPage';
import {useNames} from './useNames';
import type {Report} from './useReport';
import {amountOf} from './useShareCsv';

type Counted = SalesDocument | CollectedPayment;

type Props = {
  title: string;
  report: Report<{rows: Counted[]}>;
  /** Each gets its total. */
  kinds: readonly Counted['kind'][];
  empty: {icon: IconName; title: string; text: string};
};

const looks = {
  order: {screen: 'Order', icon: 'receipt-text', tone: 'accent'},
  salesReturn: {screen: 'SalesReturn', icon: 'keyboard-return', tone: 'warning'},
  cash: {screen: 'Payment', icon: 'cash', tone: 'good'},
  transfer: {screen: 'Payment', icon: 'bank', tone: 'accent'},
} as const;

/** The documents behind one figure. */
export function DocumentsPage({kinds, ...page}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const customerOf = useNames('customers', 'customerId');
  const columns = ['day', 'document', 'kind', 'customer', 'amount'] as const;
  return (
    <ReportPage
      {...page}
      summary={({answer: {rows}}) => (
        <Figures
          figures={kinds.map(kind => ({
            label: t(`reports.kinds.${kind}`),
            value: format.money(sumOf(rows, row => (row.kind === kind ? row.cents : 0))),
            tone: looks[kind].tone,
          }))}
        />
      )}
      keyExtractor={row => row.id}
      renderItem={row => (
        <Card>
          <ListRow
            icon={looks[row.kind].icon}
            tone={looks[row.kind].tone}
            title={customerOf(row)}
            detail={`${row.number} · ${format.dateTime(row.at)}`}
            trailing={
              <Amount
                cents={row.cents}
                note={
                  looks[row.kind].screen === 'Payment'
                    ? {label: t(`reports.kinds.${row.kind}`), tone: 'quiet'}
                    : undefined
                }
              />
            }
            onPress={() => go.to(looks[row.kind].screen, {id: row.id})}
          />
        </Card>
      )}
      textOf={customerOf}
      tableOf={({rows}) => [
        columns.map(column => t(`reports.columns.${column}`)),
        ...rows.map(row => [
          format.dayOf(row.at),
          row.number,
          t(`reports.kinds.${row.kind}`),
          customerOf(row),
          amountOf(row.cents),
        ]),
      ]}
    />
  );
}
