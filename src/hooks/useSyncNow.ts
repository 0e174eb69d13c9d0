import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showProblem} from '../components';
import {onlineApi} from '../services/onlineApi';
import {useWorkspace} from './workspace';

export type SyncNow = {refreshing: boolean; onRefresh(): Promise<void>};

/** A sync that the user asks for. The result fits the props of `Page` and `List`. */
export function useSyncNow(): SyncNow {
  const {t} = useTranslation();
  const {sync, store} = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    if (await sync.now()) store.dispatch(onlineApi.util.invalidateTags(['OwnWork']));
    else showProblem(t('sync.failed'));
    setRefreshing(false);
  }

  return {refreshing, onRefresh};
}
