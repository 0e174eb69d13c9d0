import {stockRoles} from '@draybook/domain';
import type {CountList, CountParams} from '../../params/stock';
import type {ListEntry, ScreensOf} from '../shared/Area';
import {StockCountingScreen} from './StockCountingScreen';
import {StockCountReviewScreen} from './StockCountReviewScreen';
import {StockCountScreen} from './StockCountScreen';
import {StockCountsScreen} from './StockCountsScreen';

export const countLists: Record<CountList, ListEntry> = {
  StockCounts: {
    component: StockCountsScreen,
    title: 'stock.counts.counts',
    icon: 'clipboard-list',
    roles: stockRoles,
    section: 'warehouse',
  },
};

export const countScreens: ScreensOf<CountParams> = {
  StockCount: StockCountScreen,
  StockCounting: StockCountingScreen,
  StockCountReview: StockCountReviewScreen,
};
