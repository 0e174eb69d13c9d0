import type {ReactElement} from 'react';
import {RowGroup} from '../../../components';
import {useTable} from '../../../hooks/workspace';
import {useProductWords} from '../useProductWords';
import {ComparedRow} from './ComparedRow';

type Props = {lines: readonly {productId: string; qty: number | null; qtyExpected: number}[]};

export function ComparedLines({lines}: Props): ReactElement {
  const words = useProductWords();
  const products = useTable('products');
  return (
    <RowGroup>
      {lines.map(({productId, qty, qtyExpected}) => {
        const product = products[productId];
        return (
          product && (
            <ComparedRow
              key={productId}
              name={product.name}
              detail={words.cases(qtyExpected, product)}
              qty={qty}
              qtyExpected={qtyExpected}
            />
          )
        );
      })}
    </RowGroup>
  );
}
