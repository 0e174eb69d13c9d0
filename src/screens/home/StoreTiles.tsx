import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionTitle, Tile, TileGrid} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useUsesEmpties} from '../../hooks/useUses';
import {useRole} from '../../hooks/workspace';

export function StoreTiles(): ReactElement {
  const {t} = useTranslation();
  const usesEmpties = useUsesEmpties();
  const go = useGo();
  const sell = t(useRole() === 'driver' ? 'home.tiles.vanSale' : 'home.tiles.order');
  return (
    <>
      <SectionTitle title={t('home.atTheStore')} />
      <TileGrid>
        <Tile icon="receipt-text-plus" label={sell} onPress={() => go.to('OrderForm', {})} />
        <Tile
          icon="cash"
          label={t('home.tiles.payment')}
          onPress={() => go.to('PaymentForm', {})}
        />
        <Tile icon="file-sign" label={t('home.tiles.iou')} onPress={() => go.to('IouForm', {})} />
        <Tile
          icon="keyboard-return"
          label={t('home.tiles.return')}
          onPress={() => go.to('SalesReturnForm', {})}
        />
        {usesEmpties && (
          <Tile
            icon="recycle"
            label={t('home.tiles.empties')}
            onPress={() => go.to('RecoveryForm', {})}
          />
        )}
        <Tile
          icon="store-plus"
          label={t('home.tiles.newStore')}
          onPress={() => go.to('CustomerForm', {})}
        />
      </TileGrid>
    </>
  );
}
