import {
  addDays,
  customerIdsOf,
  dayOf,
  isCollected,
  stands,
  sumOf,
  weekdayOf,
  type Books,
  type Customer,
  type Dated,
  type Order,
  type Payment,
  type Recovery,
  type Visit,
} from '@draybook/domain';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {selectBooks} from '../features/books';
import {useOpenVisit} from './useOpenVisit';
import {useAppSelector, useToday, useWorkspace} from './workspace';

export type StopStatus = 'done' | 'open' | 'next' | 'toVisit' | 'pending' | 'rejected';

type Takings = {orderedCents: number; collectedCents: number; emptiesBack: number};

export type Stop = Takings & {
  /** The customer's id. */
  id: string;
  number: number;
  routeName: string;
  customer: Customer;
  status: StopStatus;
};

export type TodaysRoute = {
  stops: Stop[];
  /** `planned` leaves out stores that aren't approved. The takings count stores off the route too. */
  totals: Takings & {visited: number; planned: number};
};

type Work = {visits: Visit[]; orders: Order[]; payments: Payment[]; recoveries: Recovery[]};

/** Time zones are slow on Hermes, so this is asked once for a row, and only for a recent one. */
const dayOfRow = weakMapMemoize((row: Dated, timeZone: string) => dayOf(row.createdAt, timeZone));

function workOf(books: Books, userId: string, day: string, timeZone: string): Work {
  const dayBefore = addDays(day, -1);
  function ofTheDay<Row extends Dated>(rows: Record<string, Row>): Row[] {
    return Object.values(rows).filter(
      row =>
        row.createdBy === userId && row.createdAt >= dayBefore && dayOfRow(row, timeZone) === day,
    );
  }
  return {
    visits: ofTheDay(books.visits),
    orders: ofTheDay(books.orders).filter(order => order.status !== 'cancelled'),
    payments: ofTheDay(books.payments).filter(stands),
    recoveries: ofTheDay(books.recoveries).filter(
      ({kind, status}) => kind === 'packaging' && isCollected(status),
    ),
  };
}

function takingsOf(work: Work, counts: (row: {customerId: string}) => boolean): Takings {
  const empties = work.recoveries.filter(counts).flatMap(recovery => recovery.counts);
  return {
    orderedCents: sumOf(work.orders.filter(counts), order => order.totalCents),
    collectedCents: sumOf(work.payments.filter(counts), payment => payment.amountCents),
    emptiesBack: sumOf(empties, count => count.qty),
  };
}

type Planned = Pick<Stop, 'customer' | 'routeName'>;

/** A store that is on two of the day's routes is one stop. */
function planOf(books: Books, userId: string, day: string): Planned[] {
  const routes = Object.values(books.routes)
    .filter(
      route =>
        !route.archived && route.ownerId === userId && route.weekdays.includes(weekdayOf(day)),
    )
    .sort((a, b) => a.name.localeCompare(b.name));
  const plan = new Map<string, Planned>();
  for (const route of routes) {
    for (const id of customerIdsOf(route)) {
      const customer = books.customers[id];
      if (customer && !plan.has(id)) plan.set(id, {customer, routeName: route.name});
    }
  }
  return [...plan.values()];
}

function routeOfTheDay(
  books: Books,
  userId: string,
  day: string,
  timeZone: string,
  openVisit: Visit | undefined,
): TodaysRoute {
  const work = workOf(books, userId, day, timeZone);
  const plan = planOf(books, userId, day);
  const visitedIds = new Set(work.visits.map(visit => visit.customerId));
  const planned = plan.map(stop => stop.customer).filter(({status}) => status === 'approved');
  const next = planned.find(({id}) => !visitedIds.has(id));

  function statusOf({id, status}: Customer): StopStatus {
    if (status !== 'approved') return status;
    if (id === openVisit?.customerId) return 'open';
    if (visitedIds.has(id)) return 'done';
    return !openVisit && id === next?.id ? 'next' : 'toVisit';
  }

  return {
    stops: plan.map(({customer, routeName}, index) => ({
      id: customer.id,
      number: index + 1,
      routeName,
      customer,
      status: statusOf(customer),
      ...takingsOf(work, row => row.customerId === customer.id),
    })),
    totals: {
      visited: planned.filter(customer => statusOf(customer) === 'done').length,
      planned: planned.length,
      ...takingsOf(work, () => true),
    },
  };
}

/** The stops of this person's routes for today, with their unsent work counted in. */
export function useTodaysRoute(): TodaysRoute {
  const {userId, company} = useWorkspace();
  const books = useAppSelector(selectBooks);
  const today = useToday();
  const openVisit = useOpenVisit();
  return useMemo(
    () => routeOfTheDay(books, userId, today, company.timeZone, openVisit),
    [books, userId, today, company.timeZone, openVisit],
  );
}
