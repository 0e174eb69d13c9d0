import {
  vanFigures,
  type ReportQuery,
  type VanDay,
  type VanLine,
  type VanStanding,
} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, KeyValue, ListRow, Notice} from '../../../components';
import {useName, useRow} from '../../../hooks/workspace';
import {iconOf} from '../../shared/useProductWords';
import {ReportPage} from '../frame/ReportPage';
import {useNames} from '../frame/useNames';
import {useReport} from '../frame/useReport';
import {useUnitsText} from '../frame/useUnitsText';
import {standingTones, useVanWords} from './useVanWords';
import {VanMovesSheet} from './VanMovesSheet';
import {VanSum} from './VanSum';

const figures = [...vanFigures, 'difference', 'stayed', 'missing'] as const;

function Verdict({vanDay}: {vanDay: VanDay}): ReactElement {
  const {t} = useTranslation();
  const unitsText = useUnitsText();
  const {standing, byUnit, missing, emptiesMissing} = vanDay;
  if (standing !== 'flagged') {
    return (
      <Notice
        tone={standingTones[standing]}
        title={t(`reports.vans.standings.${standing}`)}
        detail={t(`reports.vans.standingTexts.${standing}`)}
      />
    );
  }
  return (
    <>
      <Card>
        <KeyValue
          label={t('reports.vans.figures.missing')}
          value={unitsText(byUnit, 'missing')}
          tone={missing > 0 ? 'bad' : 'good'}
        />
        <KeyValue
          label={t('vans.report.carriedOver')}
          value={unitsText(byUnit, 'stayed')}
          tone="quiet"
        />
        <KeyValue
          label={t('reports.vans.figures.difference')}
          value={unitsText(byUnit, 'unitsOff')}
          tone="quiet"
        />
      </Card>
      {emptiesMissing > 0 && (
        <Notice tone="bad" title={t('vans.report.emptiesMissing', {count: emptiesMissing})} />
      )}
    </>
  );
}

type LineProps = {line: VanLine; dayStanding: VanStanding; onPress(): void};

function VanLineCard({line, dayStanding, onPress}: LineProps): ReactElement {
  const {t} = useTranslation();
  const words = useVanWords();
  const product = useRow('products', line.productId);
  const standing = line.isOff ? dayStanding : 'balanced';
  const isFlagged = standing === 'flagged';
  const tone = isFlagged && line.missing <= 0 ? 'quiet' : standingTones[standing];
  const offBy = t('reports.vans.offBy', {units: line.difference || line.missing});
  return (
    <Card tone={tone === 'bad' ? tone : undefined} onPress={onPress}>
      <ListRow
        icon={iconOf(product)}
        tone={tone}
        title={product?.name ?? ''}
        detail={words.causes(line, standing) || t('reports.vans.standings.balanced')}
        trailing={isFlagged && <Badge tone={tone} label={offBy} />}
      />
      <VanSum parts={[line]} />
    </Card>
  );
}

export function VanDayReportScreen({vanId, day}: ReportQuery<'van-day'>): ReactElement {
  const {t} = useTranslation();
  const productOf = useNames('products', 'productId');
  const report = useReport('van-day', {vanId, day}, {onlyAsAsked: true});
  const [opened, setOpened] = useState<VanLine>();
  const dayStanding = report.shown?.answer.totals?.standing ?? 'balanced';
  return (
    <>
      <ReportPage
        title={useName('warehouses', vanId)}
        report={report}
        summary={({answer: {totals}}) => totals && <Verdict vanDay={totals} />}
        keyExtractor={line => line.productId}
        renderItem={line => (
          <VanLineCard line={line} dayStanding={dayStanding} onPress={() => setOpened(line)} />
        )}
        textOf={productOf}
        tableOf={({rows}) => [
          [t('reports.columns.product'), ...figures.map(each => t(`reports.vans.figures.${each}`))],
          ...rows.map(line => [productOf(line), ...figures.map(each => line[each])]),
        ]}
        empty={{icon: 'truck', title: t('reports.vans.none'), text: t('reports.vans.noneText')}}
        note={t('reports.vans.tapForMoves')}
      />
      {opened && (
        <VanMovesSheet
          title={productOf(opened)}
          moves={opened.moves}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
