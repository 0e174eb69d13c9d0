import {fieldRoles, managers, type CustomerPayload, type RoutePayload} from '@draybook/domain';
import type {ListEntry, ScreensOf} from '../../navigation/Area';
import {CheckInScreen} from './CheckInScreen';
import {CustomerForm} from './CustomerForm';
import {CustomerScreen} from './CustomerScreen';
import {CustomersScreen} from './CustomersScreen';
import {RouteForm} from './RouteForm';
import {RoutesScreen} from './RoutesScreen';
import {TodaysRouteScreen} from './TodaysRouteScreen';
import {VisitScreen} from './VisitScreen';
import {VisitsScreen} from './VisitsScreen';

export type CustomerList = 'Route' | 'Customers' | 'Routes' | 'Visits';

export type CustomerParams = {
  Customer: {id: string};
  CustomerForm: {initial?: Partial<CustomerPayload>};
  RouteForm: {initial?: RoutePayload};
  CheckIn: {customerId: string};
  Visit: {id: string};
};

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
