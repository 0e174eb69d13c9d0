import {
  addDays,
  field,
  managers,
  mustHaveRole,
  periodSchema,
  salesViews,
  type Period,
  type ReportAnswer,
  type ReportName,
  type ReportQuery,
} from '@draybook/domain';
import {z} from 'zod';
import type {Routes} from '../http/Routes';
import {readArrivals} from './arrivals';
import {readCollections, readPayments} from './collections';
import {readPackaging, readPackagingDays, readPackagingTotals} from './packaging';
import {readPackagingOwed} from './packagingOwed';
import {readOverdueIous, readReceivables} from './receivables';
import {readSales, readSalesDocuments} from './sales';
import {inScope, type Scope} from './scope';
import {readVanDay, readVans} from './vans';

/** Runs a reader over a period of the caller's company. */
type Over = <Answer>(period: Period, read: (scope: Scope) => Promise<Answer>) => Promise<Answer>;

const daySchema = z.object({day: field.day});
const vanDaySchema = daySchema.extend({vanId: field.id});
const collectorSchema = periodSchema.safeExtend({userId: field.id});

export const reportRoutes: Routes = async (server, services) => {
  server.addHook('onRequest', async ({caller}) => mustHaveRole(caller.role, managers));

  function report<Name extends ReportName>(
    name: Name,
    summary: string,
    querystring: z.ZodType<ReportQuery<Name>>,
    answer: (query: ReportQuery<Name>, over: Over) => Promise<ReportAnswer<Name>>,
  ): void {
    server.get(`/reports/${name}`, {schema: {summary, querystring}}, ({caller, query}) =>
      answer(query as ReportQuery<Name>, (period, read) => inScope(services, caller, period, read)),
    );
  }

  report('overview', 'The totals of the five reports', periodSchema, async (period, over) => {
    const [sales, vans, receivables, packaging, arrivals] = await Promise.all([
      over(period, readSales),
      over(period, readVans),
      over(period, readReceivables),
      over(period, readPackagingTotals),
      over(period, readArrivals),
    ]);
    return {
      sales: sales.totals,
      vans: vans.totals,
      receivables: receivables.totals,
      packaging,
      arrivals: arrivals.totals,
    };
  });
  report('glance', "A day's sales, collections and flagged vans", daySchema, ({day}, over) =>
    over({from: day, to: day}, async scope => ({
      sales: (await readSales(scope)).totals,
      collections: (await readCollections(scope)).totals,
      vans: (await readVans({...scope, from: addDays(day, -1)})).totals,
    })),
  );

  for (const view of salesViews) {
    report(`sales-by-${view}`, `Net sales by ${view}`, periodSchema, (period, over) =>
      over(period, scope => readSales(scope, view)),
    );
  }
  report('sales-documents', "A day's signed orders and returns", daySchema, ({day}, over) =>
    over({from: day, to: day}, readSalesDocuments),
  );

  report('receivables', 'Balances by age on the last day', periodSchema, (period, over) =>
    over(period, readReceivables),
  );
  report('overdue-ious', 'IOUs overdue on the last day', periodSchema, (period, over) =>
    over(period, readOverdueIous),
  );
  report('collections', 'Payments by person and method', periodSchema, (period, over) =>
    over(period, readCollections),
  );
  report('payments', 'The payments that one person took', collectorSchema, (query, over) =>
    over(query, scope => readPayments(scope, query.userId)),
  );

  report('packaging', 'Packaging out by customer and type', periodSchema, async (period, over) => {
    const [{totals, rows}, days] = await Promise.all([
      over(period, readPackaging),
      over(period, readPackagingDays),
    ]);
    return {totals: {...totals, days}, rows};
  });
  report('packaging-owed', 'Packaging owed by supplier and type', periodSchema, (period, over) =>
    over(period, readPackagingOwed),
  );
  report('vans', 'Reconciliation by van and day', periodSchema, (period, over) =>
    over(period, readVans),
  );
  report('van-day', "A van's products and movements on a day", vanDaySchema, ({day, vanId}, over) =>
    over({from: day, to: day}, scope => readVanDay(scope, vanId)),
  );
  report('arrivals', 'Arrivals and fill rate by supplier', periodSchema, (period, over) =>
    over(period, readArrivals),
  );
};
