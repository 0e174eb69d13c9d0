import type {ReactElement} from 'react';
import {Text} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';

export function SignedQty({qty}: {qty: number}): ReactElement {
  const format = useFormat();
  return (
    <Text variant="strong" tone={qty > 0 ? 'good' : 'warning'}>
      {`${qty > 0 ? '+' : '−'}${format.number(Math.abs(qty))}`}
    </Text>
  );
}
