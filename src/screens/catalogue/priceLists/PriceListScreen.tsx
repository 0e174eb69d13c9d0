import {pricesFor, type PriceList, type Product} from '@draybook/domain';
import {memo, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, ListRow, Notice, RowGroup} from '../../../components';
import {useProductSearch} from '../../../hooks/catalogue';
import {useGo} from '../../../hooks/useGo';
import {useInUse} from '../../../hooks/useInUse';
import {useByName} from '../../../hooks/workspace';
import {ListPage} from '../../shared/ListPage';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {usePriceWords} from '../../shared/usePriceWords';
import {iconOf} from '../../shared/useProductWords';
import {WithRecord} from '../../shared/WithRecord';
import {ListPriceSheet} from './ListPriceSheet';

type RowProps = {product: Product; listId: string; onPress(product: Product): void};

const PriceRow = memo(function PriceRow({product, listId, onPress}: RowProps): ReactElement {
  const {t} = useTranslation();
  const words = usePriceWords();
  const prices = words.prices(pricesFor(product, null));
  const standard = t('catalogue.priceLists.standardIs', {prices});
  const isListed = listId in product.listPrices;
  return (
    <RowGroup>
      <ListRow
        icon={iconOf(product)}
        tone={isListed ? 'good' : 'quiet'}
        title={product.name}
        detail={isListed ? `${words.prices(pricesFor(product, listId))}\n${standard}` : standard}
        onPress={() => onPress(product)}
      />
    </RowGroup>
  );
});

function PriceListPage({list}: {list: PriceList}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {id} = list;
  const products = useByName('products');
  const groups = useMemo(() => {
    const all = products.filter(product => !product.archived);
    return {all, listed: all.filter(product => product.listPrices[id])};
  }, [products, id]);
  const stores = useInUse('customers').filter(store => store.priceListId === id).length;
  const [group, setGroup] = useState<keyof typeof groups>(groups.listed[0] ? 'listed' : 'all');
  const [query, setQuery] = useState('');
  const [edited, setEdited] = useState<Product>();

  return (
    <>
      <ListPage
        header={
          <ScreenHeader
            title={list.name}
            subtitle={t('catalogue.priceLists.stores', {count: stores})}
            menu={[
              {
                icon: 'pencil',
                label: t('catalogue.priceLists.edit'),
                onPress: () => go.to('PriceListForm', {initial: {id}}),
              },
              {
                icon: 'file-upload-outline',
                label: t('imports.intoList'),
                onPress: () => go.to('Import', {kind: 'products', priceListId: id}),
              },
            ]}
          />
        }
        search={{value: query, onChange: setQuery, placeholder: t('catalogue.search')}}
        above={
          <>
            <Chips
              options={[
                {
                  value: 'listed',
                  label: t('catalogue.priceLists.listed'),
                  count: groups.listed.length,
                },
                {value: 'all', label: t('shell.all')},
              ]}
              value={group}
              onChange={setGroup}
            />
            {stores === 0 && !list.archived && (
              <Notice
                title={t('catalogue.priceLists.noStores')}
                detail={t('catalogue.priceLists.noStoresText')}
              />
            )}
          </>
        }
        data={useProductSearch(groups[group], query)}
        renderItem={product => <PriceRow product={product} listId={id} onPress={setEdited} />}
        empty={{
          icon: 'tag-multiple',
          title: t('catalogue.priceLists.nothingListed'),
          text: t('catalogue.priceLists.nothingListedText'),
        }}
      />
      {edited && (
        <ListPriceSheet list={list} product={edited} onClose={() => setEdited(undefined)} />
      )}
    </>
  );
}

export function PriceListScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="priceLists" id={id}>
      {list => <PriceListPage list={list} />}
    </WithRecord>
  );
}
