import {warehouseRoles} from '@draybook/domain';
import {selectUsesEmpties} from '../../features/empties';
import type {EmptiesList, EmptiesParams} from '../../params/empties';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {EmptiesCountForm} from './EmptiesCountForm';
import {EmptiesCountScreen} from './EmptiesCountScreen';
import {EmptiesScreen} from './EmptiesScreen';
import {SupplierStatementForm} from './SupplierStatementForm';

export const emptiesLists: Record<EmptiesList, ListEntry> = {
  Empties: {
    component: EmptiesScreen,
    title: 'empties.title',
    icon: 'recycle',
    roles: warehouseRoles,
    section: 'warehouse',
    selectIsUsed: selectUsesEmpties,
  },
};

export const emptiesScreens: ScreensOf<EmptiesParams> = {
  EmptiesCount: EmptiesCountScreen,
  EmptiesCountForm,
  SupplierStatementForm,
};
