import {
  excessOf,
  missingOf,
  stockOf,
  sumOf,
  type Receipt,
  type ReceiptLine,
} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Figures, KeyValue, ListRow, RowGroup, Text, type Figure} from '../../components';
import {useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import type {Tone} from '../../theme';
import {sharedUnitOf, useProductWords} from '../shared/useProductWords';
import {useLotsOfLine} from './useLotText';

type Props = {receipt: Receipt; showsStock: boolean};

export function ReceivedLines({receipt, showsStock}: Props): ReactElement {
  const {lines, warehouseId, purchaseOrderId, reversalId} = receipt;
  const {t} = useTranslation();
  const format = useFormat();
  const words = useProductWords();
  const lots = useLotsOfLine();
  const products = useTable('products');
  const [stockWhenOpened] = useState(useTable('stock'));
  const isMixed = !sharedUnitOf(lines, products);

  function figureOf(label: string, qtyOf: (line: ReceiptLine) => number, tone?: Tone): Figure {
    const total = sumOf(lines, qtyOf);
    const goods = lines.map(line => ({...line, qty: qtyOf(line)}));
    const value = isMixed && total > 0 ? words.total(goods, products) : format.number(total);
    return {label, value, tone: total === 0 || reversalId ? 'quiet' : tone};
  }

  function detailOf(line: ReceiptLine): string {
    const {productId, qty} = line;
    const product = products[productId];
    const after = stockOf(stockWhenOpened, warehouseId, productId);
    if (showsStock) return t('purchasing.stockChange', {before: after - qty, after});
    return [product && words.cases(qty, product), ...lots.received(line)].join(' · ');
  }

  const received = figureOf(t('purchasing.received'), line => line.qty, 'good');
  const over = figureOf(t('purchasing.over'), excessOf, 'warning');
  const refused = figureOf(t('purchasing.refused'), line => line.qtyRefused, 'bad');
  const short = figureOf(t('purchasing.short'), missingOf);
  const figures = purchaseOrderId ? [received, over, refused, short] : [received, refused];
  return (
    <>
      {isMixed ? (
        <Card>
          {figures.map(({label, value, tone}) => (
            <KeyValue key={label} label={label} value={value} tone={tone} />
          ))}
        </Card>
      ) : (
        <Figures figures={figures} />
      )}
      <RowGroup>
        {lines
          .filter(line => line.qty > 0)
          .map(line => (
            <ListRow
              key={line.productId}
              title={products[line.productId]?.name ?? ''}
              detail={detailOf(line)}
              trailing={
                <Text variant="strong" tone={received.tone}>{`+${format.number(line.qty)}`}</Text>
              }
            />
          ))}
      </RowGroup>
    </>
  );
}
