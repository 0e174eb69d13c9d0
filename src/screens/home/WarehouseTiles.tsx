import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionTitle, Tile, TileGrid} from '../../components';
import {selectOutgoing} from '../../features/deliveries';
import {selectUsesTransfers, selectUsesVans} from '../../features/warehouses';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useTable} from '../../hooks/workspace';

function openCountOf(rows: Record<string, {finishedAt: string | null}>): number {
  return Object.values(rows).filter(row => !row.finishedAt).length;
}

export function WarehouseTiles(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const toDispatch = useAppSelector(selectOutgoing).filter(({stage}) => stage !== 'onTheRoad');
  const usesTransfers = useAppSelector(selectUsesTransfers);
  const usesVans = useAppSelector(selectUsesVans);
  const transfers = useTable('transfers');
  const vanLoads = useTable('vanLoads');
  return (
    <>
      <SectionTitle title={t('shell.sections.warehouse')} />
      <TileGrid>
        <Tile
          icon="truck-check"
          label={t('home.tiles.receive')}
          onPress={() => go.toList('Arrivals')}
        />
        {usesTransfers && (
          <Tile
            icon="swap-horizontal"
            label={t('home.tiles.transfer')}
            count={openCountOf(transfers)}
            onPress={() => go.toList('Transfers')}
          />
        )}
        <Tile
          icon="clipboard-list"
          label={t('home.tiles.count')}
          onPress={() => go.toList('StockCounts')}
        />
        <Tile
          icon="dolly"
          label={t('home.tiles.dispatch')}
          count={toDispatch.length}
          onPress={() => go.toList('Dispatch')}
        />
        {usesVans && (
          <Tile
            icon="van-utility"
            label={t('home.tiles.vanLoads')}
            count={openCountOf(vanLoads)}
            onPress={() => go.toList('VanLoads')}
          />
        )}
        <Tile
          icon="keyboard-return"
          label={t('home.tiles.sendBack')}
          onPress={() => go.to('PurchaseReturnForm', {})}
        />
      </TileGrid>
    </>
  );
}
