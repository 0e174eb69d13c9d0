import type {Product} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState, List, ListRow, NoMatch, SearchField} from '../../components';
import {SheetFrame} from '../../components/SheetFrame';
import {useProductSearch} from '../../features/catalogue';
import {iconOf, useProductWords} from './useProductWords';

type Props = {
  title?: string;
  products: readonly Product[];
  /** The second line of a product's row, such as its stock. */
  detailOf?(product: Product): string;
  onPick(product: Product): void;
  onClose(): void;
};

export function ProductSheet({title, products, detailOf, onPick, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const words = useProductWords();
  const [query, setQuery] = useState('');
  const found = useProductSearch(products, query);

  function renderProduct(product: Product): ReactElement {
    return (
      <Card
        label={product.name}
        onPress={() => {
          onClose();
          onPick(product);
        }}>
        <ListRow
          icon={iconOf(product)}
          title={product.name}
          detail={(detailOf ?? words.packing)(product)}
        />
      </Card>
    );
  }

  return (
    <SheetFrame tall title={title ?? t('catalogue.addProduct')} onClose={onClose}>
      <List
        data={found}
        keyExtractor={product => product.id}
        renderItem={renderProduct}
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
