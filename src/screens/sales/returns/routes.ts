import {fieldRoles, type RecoveryPayload, type SalesReturnPayload} from '@draybook/domain';
import type {ListEntry, ScreensOf} from '../../../navigation/Area';
import {RecoveriesScreen} from './RecoveriesScreen';
import {RecoveryForm} from './RecoveryForm';
import {RecoveryScreen} from './RecoveryScreen';
import {SalesReturnForm} from './SalesReturnForm';
import {SalesReturnScreen} from './SalesReturnScreen';
import {SalesReturnsScreen} from './SalesReturnsScreen';

export type ReturnList = 'SalesReturns' | 'Recoveries';

export type ReturnParams = {
  SalesReturn: {id: string};
  SalesReturnForm: {initial?: Partial<SalesReturnPayload>};
  Recovery: {id: string};
  RecoveryForm: {initial?: Partial<RecoveryPayload>};
};

const selling = {roles: fieldRoles, section: 'selling'} as const;

export const returnLists: Record<ReturnList, ListEntry> = {
  SalesReturns: {
    ...selling,
    component: SalesReturnsScreen,
    title: 'returns.returns',
    icon: 'keyboard-return',
  },
  Recoveries: {
    ...selling,
    component: RecoveriesScreen,
    title: 'returns.recoveries',
    icon: 'recycle',
  },
};

export const returnScreens: ScreensOf<ReturnParams> = {
  SalesReturn: SalesReturnScreen,
  SalesReturnForm,
  Recovery: RecoveryScreen,
  RecoveryForm,
};
