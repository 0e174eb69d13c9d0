import type {Role} from '@draybook/domain';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '../../components';
import {useClock} from '../../hooks/useClock';
import {useSyncNow} from '../../hooks/useSyncNow';
import {useAppSelector, useRole, useWorkspace} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {ListHeader} from '../shared/ListHeader';
import {DriverHome} from './DriverHome';
import {KeeperHome} from './KeeperHome';
import {ManagerHome} from './ManagerHome';
import {RepHome} from './RepHome';

const homes: Record<Role, ComponentType> = {
  manager: ManagerHome,
  keeper: KeeperHome,
  rep: RepHome,
  driver: DriverHome,
};

function HomeHeader(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const syncedAt = useAppSelector(state => state.copy.syncedAt);
  const ago = useClock(now => format.ago(syncedAt ?? now.toISOString(), now.getTime()));
  return <ListHeader title={useWorkspace().company.name} detail={t('sync.syncedAgo', {ago})} />;
}

export function HomeScreen(): ReactElement {
  const Home = homes[useRole()];
  return (
    <Page {...useSyncNow()} header={<HomeHeader />}>
      <Home />
    </Page>
  );
}
