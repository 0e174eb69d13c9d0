import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showProblem} from '../components';
import {onlineApi} from '../services/onlineApi';
import {useShowProblem} from './useSend';
import {useWorkspace} from './workspace';

export type SyncNow = {refreshing: boolean; onRefresh(): Promise<void>};

/** A sync that the user asks for. The result fits the props of `Page` and `List`. */
export function useSyncNow(): SyncNow {
  const {t} = useTranslation();
  const {sync, store} = useWorkspace();
  const toast = useShowProblem();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    const gotThrough = await sync.now();
    const {lastFailure} = store.getState().connection;
    if (gotThrough) store.dispatch(onlineApi.util.invalidateTags(['OwnWork']));
    else if (lastFailure && lastFailure.code !== 'unreachable') toast(lastFailure);
    else showProblem(t('sync.failed'));
    setRefreshing(false);
  }

  return {refreshing, onRefresh};
}
