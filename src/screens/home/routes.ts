import {roles} from '@draybook/domain';
import type {ListEntry} from '../shared/Area';
import {HomeScreen} from './HomeScreen';

export const homeLists: Record<'Home', ListEntry> = {
  Home: {
    component: HomeScreen,
    title: 'home.home',
    icon: 'view-dashboard',
    roles,
    tab: {manager: 1, keeper: 1, rep: 1, driver: 1},
    section: 'top',
  },
};
