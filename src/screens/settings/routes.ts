import {roles} from '@draybook/domain';
import type {ListEntry} from '../shared/Area';
import {SettingsScreen} from './SettingsScreen';

export const settingsLists: Record<'Settings', ListEntry> = {
  Settings: {
    component: SettingsScreen,
    title: 'shell.settings',
    icon: 'cog',
    roles,
    section: 'phone',
  },
};
