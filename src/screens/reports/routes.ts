import {managers, type ReportQuery} from '@draybook/domain';
import type {ListEntry, ScreensOf} from '../../navigation/Area';
import {ArrivalsReportScreen} from './ArrivalsReportScreen';
import type {StartingPeriod} from './frame/usePeriod';
import {CollectedByScreen} from './money/CollectedByScreen';
import {ReceivablesReportScreen, type ReceivablesParams} from './money/ReceivablesReportScreen';
import {PackagingReportScreen} from './PackagingReportScreen';
import {ReportsScreen} from './ReportsScreen';
import {SalesOfDayScreen} from './sales/SalesOfDayScreen';
import {SalesReportScreen} from './sales/SalesReportScreen';
import {VanDayReportScreen} from './vans/VanDayReportScreen';
import {VansReportScreen} from './vans/VansReportScreen';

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

export const reportLists: Record<ReportList, ListEntry> = {
  Reports: {
    component: ReportsScreen,
    title: 'reports.reports',
    icon: 'chart-box',
    roles: managers,
    tab: {manager: 5},
    section: 'top',
  },
};

export const reportScreens: ScreensOf<ReportParams> = {
  SalesReport: SalesReportScreen,
  SalesOfDay: SalesOfDayScreen,
  ReceivablesReport: ReceivablesReportScreen,
  CollectedBy: CollectedByScreen,
  PackagingReport: PackagingReportScreen,
  VansReport: VansReportScreen,
  VanDayReport: VanDayReportScreen,
  ArrivalsReport: ArrivalsReportScreen,
};
