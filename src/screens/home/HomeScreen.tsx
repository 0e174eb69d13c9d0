import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page, Row, SectionTitle, Tile, TileGrid} from '../../components';
import {useAppSelector, useMay, useWorkspace} from '../../features/hooks';
import {useSyncNow} from '../../features/useSyncNow';
import {useFormat} from '../../i18n/FormatContext';
import {useGo} from '../../navigation/useGo';
import {ListHeader} from '../shared/ListHeader';
import {ArrivalsStat} from './ArrivalsStat';
import {FirstSteps} from './FirstSteps';
import {NextAtDock} from './NextAtDock';
import {UnsentNotice} from './UnsentNotice';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {company} = useWorkspace();
  const syncedAt = useAppSelector(state => state.copy.syncedAt);
  const mayReceive = useMay('receipt');
  return (
    <Page
      {...useSyncNow()}
      header={
        <ListHeader
          title={company.name}
          detail={syncedAt ? t('sync.syncedAgo', {ago: format.ago(syncedAt)}) : undefined}
        />
      }>
      {useMay('product') && <FirstSteps />}
      {mayReceive && (
        <Row even>
          <ArrivalsStat />
        </Row>
      )}
      <UnsentNotice />
      <SectionTitle title={t('shell.sections.warehouse')} />
      <TileGrid>
        {mayReceive && (
          <Tile
            icon="truck-check"
            label={t('purchasing.receive')}
            onPress={() => go.toList('Arrivals')}
          />
        )}
        {mayReceive && (
          <Tile
            icon="keyboard-return"
            label={t('home.sendBack')}
            onPress={() => go.to('PurchaseReturnForm', {})}
          />
        )}
        <Tile
          icon="bottle-wine"
          label={t('catalogue.products')}
          onPress={() => go.toList('Products')}
        />
      </TileGrid>
      {mayReceive && <NextAtDock />}
    </Page>
  );
}
