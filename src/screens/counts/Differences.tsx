import {differenceOf, type StockCountLine} from '@draybook/domain';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Column, Icon, KeyValue, List, ListRow, RowGroup} from '../../components';
import {useName, useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {SignedQty} from '../shared/goods/SignedQty';
import {useProductWords} from '../shared/useProductWords';

type Props = {lines: StockCountLine[]; aboveFigures?: ReactNode; belowFigures: ReactNode};

const productOf = (line: StockCountLine): string => line.productId;

function DifferenceRow({line}: {line: StockCountLine}): ReactElement {
  const {t} = useTranslation();
  const difference = differenceOf(line);
  const name = useName('products', line.productId);
  if (line.leftOut) {
    return (
      <RowGroup>
        <ListRow title={name} detail={t(`stock.counts.leftOut.${line.leftOut}`)} />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <ListRow
        title={name}
        detail={
          difference === 0
            ? t('counting.counted', {count: line.qtyCounted})
            : t('stock.counts.change', {before: line.qtyShown, after: line.qtyCounted})
        }
        trailing={
          difference === 0 ? <Icon name="check" tone="good" /> : <SignedQty qty={difference} />
        }
      />
    </RowGroup>
  );
}

const weightOf = (line: StockCountLine): number =>
  line.leftOut ? Number.MAX_SAFE_INTEGER : Math.abs(differenceOf(line));

/** A count's totals and its lines, the largest difference first. It fills a `<Page scroll={false}>`. */
export function Differences({lines, aboveFigures, belowFigures}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const sorted = useMemo(() => [...lines].sort((a, b) => weightOf(b) - weightOf(a)), [lines]);
  const sectionOf = useMemo(() => {
    const [differing, matching] = [t('stock.counts.differences'), t('stock.counts.matching')];
    return (line: StockCountLine): string => {
      if (line.leftOut) return t('stock.counts.leftOut.title');
      return differenceOf(line) === 0 ? matching : differing;
    };
  }, [t]);
  const words = useProductWords();
  const products = useTable('products');

  function totalOf(sign: 1 | -1): string {
    const goods = lines
      .map(line => ({productId: line.productId, qty: sign * differenceOf(line)}))
      .filter(({qty}) => qty > 0);
    return goods.length > 0 ? words.total(goods, products) : format.number(0);
  }

  return (
    <List
      data={sorted}
      keyExtractor={productOf}
      sectionOf={sectionOf}
      renderItem={line => <DifferenceRow line={line} />}
      header={
        <Column>
          {aboveFigures}
          <Card>
            <KeyValue label={t('catalogue.products')} value={format.number(lines.length)} />
            <KeyValue label={t('stock.counts.over')} value={totalOf(1)} tone="good" />
            <KeyValue label={t('stock.counts.short')} value={totalOf(-1)} tone="warning" />
          </Card>
          {belowFigures}
        </Column>
      }
    />
  );
}
