import type {Period} from '@draybook/domain';
import type {ReactNode} from 'react';

export const moneyViews = ['debts', 'ious', 'collections'] as const;

export type MoneyView = (typeof moneyViews)[number];

export type MoneyViewProps = {period: Period; filter: ReactNode};
