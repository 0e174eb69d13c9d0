import {groupBy} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useInUse} from '../../../hooks/useInUse';
import {useByName} from '../../../hooks/workspace';
import {useArchiveFilter} from '../../shared/archiving';
import {ListHeader} from '../../shared/ListHeader';
import {ListPage} from '../../shared/ListPage';

export function PriceListsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {shown, chips} = useArchiveFilter(useByName('priceLists'));
  const stores = groupBy(useInUse('customers'), store => store.priceListId ?? '');
  return (
    <ListPage
      header={<ListHeader title={t('catalogue.priceLists.title')} />}
      above={chips}
      data={shown}
      renderItem={({id, name, archived}) => (
        <RowGroup>
          <ListRow
            icon="tag-multiple"
            tone={archived ? 'quiet' : undefined}
            title={name}
            detail={t('catalogue.priceLists.stores', {count: stores.get(id)?.length ?? 0})}
            onPress={() => go.to('PriceList', {id})}
          />
        </RowGroup>
      )}
      empty={{
        icon: 'tag-multiple',
        title: t('catalogue.priceLists.none'),
        text: t('catalogue.priceLists.newText'),
      }}
      create={{label: t('catalogue.priceLists.new'), onPress: () => go.to('PriceListForm', {})}}
    />
  );
}
