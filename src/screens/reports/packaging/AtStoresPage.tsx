import {sumOf, type PackagingBalance} from '@draybook/domain';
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
import type {PackagingViewProps} from './PackagingView';

const columns = ['customer', 'packaging', 'wentOut', 'cameBack', 'held', 'deposit'] as const;

export function AtStoresPage({period: asked, filter}: PackagingViewProps): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const barsOf = useDayBars();
  const customerOf = useNames('customers', 'id');
  const typeOf = useNames('packagingTypes', 'typeId');

  function movedText(types: PackagingBalance[]): string {
    return t('reports.packaging.moved', {
      wentOut: sumOf(types, type => type.wentOut),
      cameBack: sumOf(types, type => type.cameBack),
    });
  }

  function heldText(type: PackagingBalance): string {
    return `${format.number(type.held)} × ${typeOf(type)}`;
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
          {totals.types.map(type => (
            <ListRow
              key={type.typeId}
              title={heldText(type)}
              detail={movedText([type])}
              trailing={format.money(type.depositCents)}
            />
          ))}
        </ChartCard>
      )}
      keyExtractor={row => row.id}
      renderItem={row => (
        <Card onPress={() => go.to('Customer', {id: row.id})}>
          <ListRow
            icon="store"
            title={customerOf(row)}
            detail={movedText(row.types)}
            trailing={format.money(row.depositCents)}
          />
          <Divider />
          {row.types.map(type => (
            <KeyValue
              key={type.typeId}
              label={heldText(type)}
              value={format.money(type.depositCents)}
              tone="quiet"
            />
          ))}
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
