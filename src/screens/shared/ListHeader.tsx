import {DrawerActions, useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Header, type HeaderAction} from '../../components';
import {useConnectionStatus} from '../../hooks/useConnectionStatus';
import {useSyncNow} from '../../hooks/useSyncNow';

export type ListHeaderProps = {title: string; detail?: string; actions?: HeaderAction[]};

/** The header of a screen with the tab bar: the menu, the connection and the sync button. */
export const ListHeader = memo(function ListHeader({
  title,
  detail,
  actions = [],
}: ListHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {refreshing, onRefresh} = useSyncNow();
  return (
    <Header
      title={title}
      {...useConnectionStatus(refreshing ? t('sync.syncing') : detail)}
      leading="menu"
      onLeadingPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      actions={[...actions, {icon: 'sync', label: t('sync.now'), onPress: onRefresh}]}
    />
  );
});
