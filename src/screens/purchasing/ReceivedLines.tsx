import {
  excessOf,
  shortageOf,
  stockOf,
  sumOf,
  type Receipt,
  type ReceiptLine,
} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Figures, ListRow, RowGroup, Text} from '../../components';
import {useTable} from '../../features/hooks';
import {useFormat} from '../../i18n/FormatContext';
import {useProductWords} from '../shared/useProductWords';
import {useLotText} from './useLotText';

type Props = {receipt: Receipt; showsStock: boolean};

export function ReceivedLines({receipt: {lines, warehouseId}, showsStock}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useProductWords();
  const lotText = useLotText();
  const products = useTable('products');
  const [stockWhenOpened] = useState(useTable('stock'));
  const total = (amountOf: (line: ReceiptLine) => number): string =>
    format.number(sumOf(lines, amountOf));

  function detailOf({productId, qty, lots}: ReceiptLine): string {
    const product = products[productId];
    const after = stockOf(stockWhenOpened, warehouseId, productId);
    if (showsStock) return t('purchasing.stockChange', {before: after - qty, after});
    return [product && words.cases(qty, product), ...lots.map(lotText)].join(' · ');
  }

  return (
    <>
      <Figures
        figures={[
          {label: t('purchasing.received'), value: total(line => line.qty), tone: 'good'},
          {label: t('purchasing.over'), value: total(excessOf), tone: 'warning'},
          {label: t('purchasing.refused'), value: total(line => line.qtyRefused), tone: 'bad'},
          {label: t('purchasing.short'), value: total(shortageOf)},
        ]}
      />
      <RowGroup>
        {lines
          .filter(line => line.qty > 0)
          .map(line => (
            <ListRow
              key={line.productId}
              title={products[line.productId]?.name ?? ''}
              detail={detailOf(line)}
              trailing={<Text variant="strong" tone="good">{`+${format.number(line.qty)}`}</Text>}
            />
          ))}
      </RowGroup>
    </>
  );
}
