import type {Period} from '@draybook/domain';
import type {ReactNode} from 'react';

export type PackagingViewProps = {period: Period; filter: ReactNode};
