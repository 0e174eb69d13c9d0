import {worthOf, type OrderLine} from '@draybook/domain';
import type {ReactElement} from 'react';
import {ListRow, RowGroup} from '../../../components';
import {useRow} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {usePriceWords} from '../../shared/usePriceWords';

export function SoldLineRow({line}: {line: OrderLine}): ReactElement {
  const {money} = useFormat();
  const words = usePriceWords();
  const product = useRow('products', line.productId);
  return (
    <RowGroup>
      <ListRow
        title={product?.name ?? ''}
        detail={words.line(line, product)}
        trailing={money(worthOf(line))}
      />
    </RowGroup>
  );
}
