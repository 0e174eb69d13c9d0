import type {Period} from '@draybook/domain';
import type {ReactNode} from 'react';

export type MoneyViewProps = {period: Period; filter: ReactNode};
