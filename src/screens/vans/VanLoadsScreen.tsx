import {vanDirections, type VanLoad} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips, MenuSheet} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useTable} from '../../hooks/workspace';
import {useGoodsText} from '../shared/goods/useGoodsText';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {directionIcons} from './directionIcons';
import {useLacksVan} from './useLacksVan';
import {VanLoadCard} from './VanLoadCard';

type Filter = Exclude<VanLoad['status'], 'withdrawn'> | 'all';

const placesOf = (load: VanLoad): string[] => [load.vanId];

function renderLoad(load: VanLoad): ReactElement {
  return <VanLoadCard load={load} />;
}

export function VanLoadsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const lacksVan = useLacksVan();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [isChoosing, setChoosing] = useState(false);
  const pending = Object.values(useTable('vanLoads')).filter(({status}) => status === 'pending');
  const {rows, paging} = useHistory('vanLoads', {
    where: filter === 'all' ? {} : {status: filter},
    search: {query, textOf: useGoodsText(placesOf)},
    onlyThisPhone: filter === 'pending',
  });

  return (
    <>
      <ListPage
        header={<ListHeader title={t('vans.loads')} />}
        search={{value: query, onChange: setQuery, placeholder: t('stock.searchDocuments')}}
        above={
          <Chips<Filter>
            options={[
              {value: 'all', label: t('shell.all')},
              {value: 'pending', label: t('vans.statuses.pending'), count: pending.length},
              {value: 'approved', label: t('vans.statuses.approved')},
              {value: 'rejected', label: t('vans.statuses.rejected')},
            ]}
            value={filter}
            onChange={setFilter}
          />
        }
        data={rows}
        paging={paging}
        renderItem={renderLoad}
        empty={{
          icon: 'van-utility',
          title: t(`vans.none.${filter}`),
          text: t(lacksVan ? 'vans.noVanText' : 'vans.noneText'),
        }}
        create={!lacksVan && {label: t('vans.newRequest'), onPress: () => setChoosing(true)}}
      />
      {isChoosing && (
        <MenuSheet
          title={t('vans.newRequest')}
          actions={vanDirections.map(direction => ({
            icon: directionIcons[direction],
            label: t(`vans.verbs.${direction}`),
            detail: t(`vans.ways.${direction}`),
            onPress: () => go.to('VanLoadForm', {initial: {direction}}),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
