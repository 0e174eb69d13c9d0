import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Figures, ListRow} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import {ReportPage} from '../frame/ReportPage';
import {useNames} from '../frame/useNames';
import {useReport} from '../frame/useReport';
import {amountOf} from '../frame/useShareCsv';
import type {MoneyViewProps} from './MoneyView';

const columns = ['customer', 'document', 'dueDate', 'unpaid'] as const;

export function OverdueIousPage({period, filter}: MoneyViewProps): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const customerOf = useNames('customers', 'customerId');
  return (
    <ReportPage
      title={t('reports.ious.title')}
      report={useReport('overdue-ious', period)}
      filter={filter}
      summary={({answer: {totals}, period: {to}}) => (
        <Figures
          figures={[
            {
              label: t('reports.ious.overdueOn', {day: format.day(to)}),
              value: format.number(totals.ious),
            },
            {
              label: t('reports.columns.unpaid'),
              value: format.money(totals.unpaidCents),
              tone: 'bad',
            },
          ]}
        />
      )}
      keyExtractor={iou => iou.id}
      renderItem={iou => (
        <Card>
          <ListRow
            icon="file-clock"
            tone="bad"
            title={customerOf(iou)}
            detail={`${iou.number} · ${t('reports.ious.due', {day: format.day(iou.dueDate)})}`}
            trailing={format.money(iou.unpaidCents)}
            onPress={() => go.to('Iou', {id: iou.id})}
          />
        </Card>
      )}
      textOf={customerOf}
      tableOf={({rows}) => [
        columns.map(column => t(`reports.columns.${column}`)),
        ...rows.map(iou => [customerOf(iou), iou.number, iou.dueDate, amountOf(iou.unpaidCents)]),
      ]}
      empty={{icon: 'file-check', title: t('reports.ious.none'), text: t('reports.ious.noneText')}}
    />
  );
}
