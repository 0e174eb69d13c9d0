import type {RecordFormParams} from './recordForm';

export type CustomerList = 'Route' | 'Customers' | 'Routes' | 'Visits';

export type CustomerParams = {
  Customer: {id: string};
  CustomerForm: RecordFormParams<'customer'>;
  RouteForm: RecordFormParams<'route'>;
  CheckIn: {customerId: string};
  Visit: {id: string};
};
