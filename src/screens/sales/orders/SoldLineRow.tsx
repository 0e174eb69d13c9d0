import type {OrderLine} from '@draybook/domain';
import type {ReactElement} from 'react';
import {ListRow, RowGroup} from '../../../components';
import {useRow} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {useProductWords} from '../../shared/useProductWords';

export function SoldLineRow({line: {productId, qty, priceCents}}: {line: OrderLine}): ReactElement {
  const {money} = useFormat();
  const words = useProductWords();
  const product = useRow('products', productId);
  return (
    <RowGroup>
      <ListRow
        title={product?.name ?? ''}
        detail={`${words.units(qty, product?.unit)} × ${money(priceCents)}`}
        trailing={money(qty * priceCents)}
      />
    </RowGroup>
  );
}
