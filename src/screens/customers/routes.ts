import {fieldRoles, managers} from '@draybook/domain';
import type {CustomerList, CustomerParams} from '../../params/customers';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {CheckInScreen} from './CheckInScreen';
import {CustomerForm} from './CustomerForm';
import {CustomerScreen} from './CustomerScreen';
import {CustomersScreen} from './CustomersScreen';
import {RouteForm} from './RouteForm';
import {RoutesScreen} from './RoutesScreen';
import {TodaysRouteScreen} from './TodaysRouteScreen';
import {VisitScreen} from './VisitScreen';
import {VisitsScreen} from './VisitsScreen';

const selling = {roles: fieldRoles, section: 'selling'} as const;

export const customerLists: Record<CustomerList, ListEntry> = {
  Route: {
    ...selling,
    component: TodaysRouteScreen,
    title: 'customers.route',
    icon: 'routes',
    tab: {rep: 2},
  },
  Customers: {
    ...selling,
    component: CustomersScreen,
    title: 'customers.customers',
    icon: 'store',
    tab: {rep: 4, driver: 5},
  },
  Routes: {
    ...selling,
    roles: managers,
    component: RoutesScreen,
    title: 'customers.routes',
    icon: 'map-marker-path',
  },
  Visits: {
    ...selling,
    component: VisitsScreen,
    title: 'customers.visits',
    icon: 'map-marker-check',
  },
};

export const customerScreens: ScreensOf<CustomerParams> = {
  Customer: CustomerScreen,
  CustomerForm,
  RouteForm,
  CheckIn: CheckInScreen,
  Visit: VisitScreen,
};
