import {
  approvedAtOnce,
  customerDefaults,
  newAccount,
  newCustomer,
  newPurchases,
  postAdjustment,
  type Changes,
  type Customer,
  type ImportedCustomer,
  type ImportField,
} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {decimalMarkOf} from '../cells/amounts';
import {cellsOf, type Line} from '../Line';
import {allOf, changesBetween, outcomeOf, type Plan, type PlanContext} from '../Plan';
import {PriceLists} from '../PriceLists';
import {matchStores, type StoreMatch} from './matchStores';
import {openingPlanner} from './openings';
import {RoutePlanner} from './RoutePlanner';
import {readStoreLine} from './storeLines';
import {onListOf} from './storeLists';

const storedAs: [ImportField, keyof Customer][] = [
  ['name', 'name'],
  ['customerNumber', 'customerNumber'],
  ['phone', 'phone'],
  ['contact', 'contact'],
  ['address', 'address'],
  ['driverNote', 'driverNote'],
  ['route', 'routeId'],
  ['priceList', 'priceListId'],
  ['creditLimit', 'creditLimitCents'],
  ['latitude', 'lat'],
  ['longitude', 'lng'],
  ['archived', 'archived'],
];

/** A new store comes in approved. A known one keeps its status, so no limit is granted unseen. */
export function planCustomers(lines: Line[], context: PlanContext): Plan {
  const {books, options, actor, decimals} = context;
  const mark =
    options.decimalMark ?? decimalMarkOf(cellsOf(lines, 'creditLimit', 'openingBalance'));
  const usable = lines.flatMap(line => readStoreLine(line, {mark, decimals}) ?? []);
  const routes = new RoutePlanner(books.routes, actor.userId);
  const lists = new PriceLists(books.priceLists);
  const openingOf = openingPlanner(lines, {mark, decimals}, context);

  function storeOf({line, fields, before}: StoreMatch): Customer {
    const store = before
      ? {...before, ...fields}
      : approvedAtOnce(
          newCustomer({...customerDefaults, id: randomUUID(), phone: '', ...fields}, actor),
          actor,
        );
    return {...onListOf(line, store, lists, actor.at), routeId: routes.place(store, line)};
  }

  function planStore(row: StoreMatch): {entry: ImportedCustomer; changes: Changes} {
    const {line, before} = row;
    const store = storeOf(row);
    const account = (books.customerAccounts[store.id] ??= newAccount(store.id));
    const {added: opening, redated} = openingOf(line, account);
    const posted = opening && postAdjustment(opening, books, actor);
    const edited = before && changesBetween(before, store, storedAs);
    const opened: ImportField[] = [];
    if (opening?.amountCents) opened.push('openingBalance');
    if (opening?.packaging?.length) opened.push('packagingHeld');
    if (redated.length > 0) opened.push('balanceDate');
    return {
      entry: {
        ...store,
        ...outcomeOf(edited?.concat(opened)),
        openingCents: opening?.amountCents ?? 0,
      },
      changes: {
        customers: edited?.length === 0 ? [] : [store],
        ...(!before && {
          customerAccounts: [account],
          customerPurchases: [newPurchases(store.id, actor)],
        }),
        ...(redated.length > 0 && {customerAccounts: [{...account, needsRecount: true}]}),
        ...posted,
        adjustments: [...redated, ...(posted?.adjustments ?? [])],
      },
    };
  }

  const planned = matchStores(usable, Object.values(books.customers)).map(planStore);
  return {
    entries: planned.map(({entry}) => entry),
    changes: {
      ...allOf(planned.map(({changes}) => changes)),
      routes: routes.changedRoutes(),
      priceLists: lists.added,
    },
    stockCounts: [],
  };
}
