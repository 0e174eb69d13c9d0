import {pricesFor, type PriceList, type Product} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, SectionTitle} from '../../../components';
import {useInUse} from '../../../hooks/useInUse';
import {useMay} from '../../../hooks/workspace';
import {usePriceWords} from '../../shared/usePriceWords';
import {ListPriceSheet} from './ListPriceSheet';

/** What a product costs on each of the company's price lists. */
export function ProductListPrices({product}: {product: Product}): ReactElement | null {
  const {t} = useTranslation();
  const words = usePriceWords();
  const mayEdit = useMay('listPrice');
  const lists = useInUse('priceLists');
  const [edited, setEdited] = useState<PriceList>();
  if (lists.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('catalogue.priceLists.title')} />
      <RowGroup>
        {lists.map(list => (
          <ListRow
            key={list.id}
            title={list.name}
            detail={
              product.listPrices[list.id]
                ? words.prices(pricesFor(product, list.id))
                : t('catalogue.priceLists.standard')
            }
            onPress={mayEdit ? () => setEdited(list) : undefined}
          />
        ))}
      </RowGroup>
      {edited && (
        <ListPriceSheet list={edited} product={product} onClose={() => setEdited(undefined)} />
      )}
    </>
  );
}
