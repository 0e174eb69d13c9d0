import {type PackagingBalance} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, ListRow} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import {ChartCard} from '../chart/ChartCard';
import {useDayBars} from '../chart/useDayBars';
import {ReportPage} from '../frame/ReportPage';
import {useNames} from '../frame/useNames';
import {useReport} from '../frame/useReport';
import {amountOf} from '../frame/useShareCsv';
import type {PackagingViewProps} from './PackagingView';

const columns = ['customer', 'packaging', 'wentOut', 'cameBack', 'held', 'deposit'] as const;

export function AtStoresPage({period: asked, filter}: PackagingViewProps): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const barsOf = useDayBars();
  const customerOf = useNames('customers', 'id');
  const typeOf = useNames('packagingTypes', 'typeId');

  function renderType(type: PackagingBalance): ReactElement {
    return (
      <ListRow
        key={type.typeId}
        title={`${format.number(type.held)} × ${typeOf(type)}`}
        detail={t('reports.packaging.moved', {wentOut: type.wentOut, cameBack: type.cameBack})}
        trailing={format.money(type.depositCents)}
      />
    );
  }

  return (
    <ReportPage
      title={t('reports.packaging.title')}
      report={useReport('packaging', asked)}
      filter={filter}
      summary={({answer: {totals}, period}) => (
        <ChartCard
          label={t('reports.packaging.depositsOn', {day: format.day(period.to)})}
          figure={format.wholeMoney(totals.depositCents)}
          measure="count"
          bars={barsOf(period, totals.days).map(bar => ({
            ...bar,
            title: t('reports.packaging.netOut', {period: bar.title}),
          }))}>
          {totals.types.map(renderType)}
        </ChartCard>
      )}
      keyExtractor={row => row.id}
      renderItem={row => (
        <Card onPress={() => go.to('Customer', {id: row.id})}>
          <ListRow icon="store" title={customerOf(row)} trailing={format.money(row.depositCents)} />
          <Divider />
          {row.types.map(renderType)}
        </Card>
      )}
      textOf={customerOf}
      tableOf={({rows}) => [
        columns.map(column => t(`reports.columns.${column}`)),
        ...rows.flatMap(row =>
          row.types.map(type => [
            customerOf(row),
            typeOf(type),
            type.wentOut,
            type.cameBack,
            type.held,
            amountOf(type.depositCents),
          ]),
        ),
      ]}
      empty={{
        icon: 'package-variant',
        title: t('reports.packaging.none'),
        text: t('reports.packaging.note'),
      }}
      note={t('reports.packaging.note')}
    />
  );
}
