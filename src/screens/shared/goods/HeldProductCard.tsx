import type {Product} from '@draybook/domain';
import {memo, type ReactElement} from 'react';
import {Card, ListRow} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import {iconOf} from '../useProductWords';
import {useLevelText, type Held} from './useLevelText';

type Props = {
  product: Product;
  level: Partial<Held> | undefined;
  qtyComing?: number;
  note?: string;
};

export const HeldProductCard = memo(function HeldProductCard({
  product,
  level,
  qtyComing,
  note,
}: Props): ReactElement {
  const go = useGo();
  const format = useFormat();
  const textOf = useLevelText();
  const held = {qty: 0, reserved: 0, damaged: 0, ...level};
  return (
    <Card onPress={() => go.to('Product', {id: product.id})}>
      <ListRow
        icon={iconOf(product)}
        title={product.name}
        detail={[textOf(held, product, qtyComing), note].filter(Boolean).join('\n')}
        trailing={format.number(held.qty)}
      />
    </Card>
  );
});
