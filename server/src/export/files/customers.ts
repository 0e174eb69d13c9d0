import {balanceOf, type Customer, type CustomerAccount, type CustomerDebt} from '@draybook/domain';
import {sql} from 'kysely';
import {wireRow} from '../../database/wireRow';
import {readReceivables} from '../../reports/receivables';
import {closingDayOf} from '../../reports/scope';
import {sharing} from '../../sync/access';
import type {Condition} from '../../sync/Sharing';
import {money, time} from '../csv';
import {csvFile, type Columns, type FilesOf} from '../CsvFile';
import type {Names} from '../names';
import {allOf, countsIn, documents, queried, type Source} from '../sources';
import {customerColumns} from './columns';

type Store = {store: Customer; account: CustomerAccount};

/** An import approves every store, so those that never traded and aren't approved are kept apart. */
const isTrading = sql`(status = 'approved' or account ->> 'lastEntryAt' is not null)`;

function storesThat(condition: Condition): Source<Store> {
  return queried(
    ({orgId}) => sql`
      select json_build_object('store', ${wireRow(sharing.customers.fields)}, 'account', account) as row
      from customers, lateral (
        select ${wireRow(sharing.customerAccounts.fields)} as account
        from customer_accounts where org_id = ${orgId} and id = customers.id
      ) as own
      where org_id = ${orgId} and ${condition} order by name, id`,
  );
}

function storeColumns(names: Names): Columns<Store> {
  return {
    Name: ({store}) => store.name,
    'Customer number': ({store}) => names.store(store.id)?.customerNumber,
    Contact: ({store}) => store.contact,
    Phone: ({store}) => store.phone,
    Address: ({store}) => store.address,
    'Note for the driver': ({store}) => store.driverNote,
    Route: ({store}) => names.route(store.routeId),
    'Price list': ({store}) => names.priceList(store.priceListId),
    'Credit limit': ({store}) => money(store.creditLimitCents),
    Balance: ({account}) => money(balanceOf(account)),
    'Packaging held': ({account}) =>
      Object.entries(account.packaging)
        .map(([typeId, qty]) => `${names.type(typeId)}: ${qty}`)
        .sort()
        .join('; '),
    Latitude: ({store}) => store.lat,
    Longitude: ({store}) => store.lng,
    Status: ({store}) => store.status,
    'Reject reason': ({store}) => store.rejectReason,
    Archived: ({store}) => store.archived,
  };
}

const debts: Source<CustomerDebt & {day: string}> = async function* (scope) {
  const {rows} = await readReceivables(scope);
  if (rows.length > 0) yield rows.map(debt => ({...debt, day: closingDayOf(scope)}));
};

const stops = queried<{route: string; place: number; customerId: string}>(
  ({orgId}) => sql`
    select json_build_object('route', name, 'place', row_number() over in_turn, 'customerId', "customerId") as row
    from routes, jsonb_to_recordset(stops) as stop ("customerId" uuid, "order" bigint)
    where org_id = ${orgId} window in_turn as (partition by id order by "order") order by name, id, "order"`,
);

export const customerFiles: FilesOf<'customers' | 'customerAccounts' | 'routes' | 'visits'> = {
  customers: [
    csvFile('customers', storesThat(isTrading), storeColumns),
    csvFile('applicants', storesThat(sql`not ${isTrading}`), storeColumns),
  ],
  customerAccounts: [
    csvFile('receivables', debts, names => ({
      Day: row => row.day,
      ...customerColumns(names, row => row.id),
      Balance: row => money(row.balanceCents),
      'Up to 7 days': row => money(row.upTo7),
      '8 to 30 days': row => money(row.upTo30),
      '31 to 60 days': row => money(row.upTo60),
      'Over 60 days': row => money(row.over60),
      'Paid ahead': row => money(row.creditCents),
    })),
    csvFile('caps-handed-in', countsIn('customerAccounts', 'caps'), names => ({
      ...customerColumns(names, row => row.id),
      Type: row => names.type(row.typeId),
      Pieces: row => row.qty,
    })),
  ],
  routes: [
    csvFile('routes', allOf('routes', 'name'), names => ({
      Name: row => row.name,
      Owner: row => names.person(row.ownerId),
      'Weekdays (1 is Monday)': row => row.weekdays.join('; '),
      Archived: row => row.archived,
    })),
    csvFile('route-stops', stops, names => ({
      Route: row => row.route,
      Stop: row => row.place,
      ...customerColumns(names, row => row.customerId),
    })),
  ],
  visits: [
    csvFile('visits', documents('visits'), names => ({
      'Checked in': row => time(row.checkInAt),
      'Checked out': row => time(row.checkOutAt),
      Person: row => names.person(row.userId),
      ...customerColumns(names, row => row.customerId),
      Latitude: row => row.checkInLat,
      Longitude: row => row.checkInLng,
      Note: row => row.note,
    })),
  ],
};
