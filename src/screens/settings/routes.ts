import {roles} from '@draybook/domain';
import {selectRefused} from '../../features/outboxSelectors';
import type {ListEntry} from '../../navigation/Area';
import {OutboxScreen} from './OutboxScreen';
import {SettingsScreen} from './SettingsScreen';

export type SettingsList = 'Outbox' | 'Settings';

export const settingsLists: Record<SettingsList, ListEntry> = {
  Outbox: {
    component: OutboxScreen,
    title: 'sync.waitingToSend',
    icon: 'cloud-upload',
    roles,
    section: 'phone',
    selectBadge: state => selectRefused(state).length,
  },
  Settings: {
    component: SettingsScreen,
    title: 'shell.settings',
    icon: 'cog',
    roles,
    section: 'phone',
  },
};
