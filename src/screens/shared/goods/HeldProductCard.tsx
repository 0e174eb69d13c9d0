import type {Product} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import {iconOf, useProductWords} from '../useProductWords';

type Props = {product: Product; qty: number | undefined; qtyComing?: number};

export function HeldProductCard({product, qty = 0, qtyComing = 0}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const cases = useProductWords().cases(qty, product);
  return (
    <Card onPress={() => go.to('Product', {id: product.id})}>
      <ListRow
        icon={iconOf(product)}
        title={product.name}
        detail={qtyComing > 0 ? `${cases} · ${t('transfers.coming', {count: qtyComing})}` : cases}
        trailing={format.number(qty)}
      />
    </Card>
  );
}
