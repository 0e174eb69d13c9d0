import {managers} from '@draybook/domain';
import type {ReportList, ReportParams} from '../../params/reports';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {ArrivalsReportScreen} from './ArrivalsReportScreen';
import {CollectedByScreen} from './money/CollectedByScreen';
import {ReceivablesReportScreen} from './money/ReceivablesReportScreen';
import {PackagingReportScreen} from './packaging/PackagingReportScreen';
import {ReportsScreen} from './ReportsScreen';
import {SalesOfDayScreen} from './sales/SalesOfDayScreen';
import {SalesReportScreen} from './sales/SalesReportScreen';
import {VanDayReportScreen} from './vans/VanDayReportScreen';
import {VansReportScreen} from './vans/VansReportScreen';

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
