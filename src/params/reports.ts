import type {Period, ReportQuery} from '@draybook/domain';

export const presets = ['week', 'today', 'month'] as const;
export const moneyViews = ['debts', 'ious', 'collections'] as const;

/** A preset moves on with the date. */
export type PeriodChoice = (typeof presets)[number] | Period;
export type MoneyView = (typeof moneyViews)[number];

export type StartingPeriod = {period?: PeriodChoice};
export type ReceivablesParams = StartingPeriod & {view?: MoneyView};

export type ReportList = 'Reports';

export type ReportParams = {
  SalesReport: StartingPeriod;
  SalesOfDay: ReportQuery<'sales-documents'>;
  ReceivablesReport: ReceivablesParams;
  CollectedBy: ReportQuery<'payments'>;
  PackagingReport: StartingPeriod;
  VansReport: StartingPeriod;
  VanDayReport: ReportQuery<'van-day'>;
  ArrivalsReport: StartingPeriod;
};
