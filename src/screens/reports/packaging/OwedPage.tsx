import {type OwedPackaging} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, Figures, ListRow} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import {ReportPage} from '../frame/ReportPage';
import {useNames} from '../frame/useNames';
import {useReport} from '../frame/useReport';
import {amountOf} from '../frame/useShareCsv';
import type {PackagingViewProps} from './PackagingView';

const figures = ['cameIn', 'wentBack', 'owed'] as const;

export function OwedPage({period, filter}: PackagingViewProps): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const supplierOf = useNames('suppliers', 'id');
  const typeOf = useNames('packagingTypes', 'typeId');

  function renderType(type: OwedPackaging): ReactElement {
    return (
      <ListRow
        key={type.typeId}
        title={`${format.number(type.owed)} × ${typeOf(type)}`}
        detail={t('empties.moved', {cameIn: type.cameIn, wentBack: type.wentBack})}
        trailing={format.money(type.depositCents)}
      />
    );
  }

  return (
    <ReportPage
      title={t('empties.owed')}
      report={useReport('packaging-owed', period)}
      filter={filter}
      summary={({answer: {totals}, period: {to}}) => (
        <Figures
          figures={[
            {
              label: t('empties.owedOn', {day: format.day(to)}),
              value: format.wholeMoney(totals.depositCents),
            },
          ]}>
          <Divider />
          {totals.types.map(renderType)}
        </Figures>
      )}
      keyExtractor={row => row.id}
      renderItem={row => (
        <Card onPress={() => go.to('Supplier', {id: row.id})}>
          <ListRow
            icon="factory"
            title={supplierOf(row)}
            trailing={format.money(row.depositCents)}
          />
          <Divider />
          {row.types.map(renderType)}
        </Card>
      )}
      textOf={supplierOf}
      tableOf={({rows}) => [
        [
          t('purchasing.supplier'),
          t('reports.columns.packaging'),
          ...figures.map(figure => t(`empties.columns.${figure}`)),
          t('reports.columns.deposit'),
        ],
        ...rows.flatMap(row =>
          row.types.map(type => [
            supplierOf(row),
            typeOf(type),
            ...figures.map(figure => type[figure]),
            amountOf(type.depositCents),
          ]),
        ),
      ]}
      empty={{icon: 'factory', title: t('empties.nothingOwed'), text: t('empties.reportNote')}}
      note={t('empties.reportNote')}
    />
  );
}
