import type {ArrivalsReport} from './arrivals';
import type {
  CollectedPayment,
  CollectionsReport,
  OverdueIousReport,
  ReceivablesReport,
} from './money';
import type {PackagingOwedReport, PackagingReport, PackagingTotals} from './packaging';
import type {Period} from './period';
import type {SalesDocument, SalesReport, SalesView} from './sales';
import type {VanDayReport, VansReport} from './vans';

export type ReportsOverview = {
  sales: SalesReport['totals'];
  vans: VansReport['totals'];
  receivables: ReceivablesReport['totals'];
  packaging: PackagingTotals;
  arrivals: ArrivalsReport['totals'];
};

export type DayAtAGlance = {
  sales: SalesReport['totals'];
  collections: CollectionsReport['totals'];
  /** With the day before, since a van is judged only once it is back. */
  vans: VansReport['totals'];
};

type Call<Query, Answer> = {query: Query; answer: Answer};

/** What each `GET /reports/<name>` takes and answers. */
export type ReportCalls = Record<`sales-by-${SalesView}`, Call<Period, SalesReport>> & {
  overview: Call<Period, ReportsOverview>;
  glance: Call<{day: string}, DayAtAGlance>;
  'sales-documents': Call<{day: string}, {rows: SalesDocument[]}>;
  receivables: Call<Period, ReceivablesReport>;
  'overdue-ious': Call<Period, OverdueIousReport>;
  collections: Call<Period, CollectionsReport>;
  payments: Call<Period & {userId: string}, {rows: CollectedPayment[]}>;
  packaging: Call<Period, PackagingReport>;
  'packaging-owed': Call<Period, PackagingOwedReport>;
  vans: Call<Period, VansReport>;
  'van-day': Call<{day: string; vanId: string}, VanDayReport>;
  arrivals: Call<Period, ArrivalsReport>;
};

export type ReportName = keyof ReportCalls;
export type ReportQuery<Name extends ReportName> = ReportCalls[Name]['query'];
export type ReportAnswer<Name extends ReportName> = ReportCalls[Name]['answer'];
