import type {Product} from '@draybook/domain';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  List,
  ListRow,
  NoMatch,
  SearchField,
} from '../../components';
import {SheetFrame} from '../../components/SheetFrame';
import {useProductSearch} from '../../hooks/catalogue';
import {iconOf, useProductWords} from './useProductWords';

type Props = {
  title?: string;
  products: readonly Product[];
  /** The second line of a product's row, such as its stock. */
  detailOf?(product: Product): string;
  /** How much of a product is picked so far. With this, the sheet stays open for further picks. */
  qtyOf?(product: Product): number;
  onPick(product: Product): void;
  onClose(): void;
};

type OptionProps = Pick<Props, 'detailOf' | 'qtyOf' | 'onPick' | 'onClose'> & {product: Product};

const ProductOption = memo(function ProductOption({
  product,
  detailOf,
  qtyOf,
  onPick,
  onClose,
}: OptionProps): ReactElement {
  const words = useProductWords();
  const qty = qtyOf?.(product) ?? 0;
  const picked = qty > 0 && words.cases(qty, product);
  return (
    <Card
      label={picked ? `${product.name}, ${picked}` : product.name}
      onPress={() => {
        if (!qtyOf) onClose();
        onPick(product);
      }}>
      <ListRow
        icon={iconOf(product)}
        title={product.name}
        detail={(detailOf ?? words.packing)(product)}
        trailing={picked && <Badge tone="good" label={picked} />}
      />
    </Card>
  );
});

const idOf = (product: Product): string => product.id;

export function ProductSheet({title, products, ...option}: Props): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const found = useProductSearch(products, query);

  return (
    <SheetFrame
      tall
      title={title ?? t('catalogue.addProduct')}
      onClose={option.onClose}
      footer={option.qtyOf && <Button leadsOn label={t('kit.done')} onPress={option.onClose} />}>
      <List
        data={found}
        keyExtractor={idOf}
        renderItem={product => <ProductOption product={product} {...option} />}
        header={
          <SearchField value={query} onChange={setQuery} placeholder={t('catalogue.search')} />
        }
        empty={
          products.length > 0 ? (
            <NoMatch />
          ) : (
            <EmptyState
              icon="bottle-wine"
              title={t('catalogue.nothingToAdd')}
              text={t('catalogue.nothingToAddText')}
            />
          )
        }
      />
    </SheetFrame>
  );
}
