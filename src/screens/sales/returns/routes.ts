import {fieldRoles} from '@draybook/domain';
import {selectUsesEmpties} from '../../../features/empties';
import type {ReturnList, ReturnParams} from '../../../params/sales';
import type {ListEntry, ScreensOf} from '../../shared/Area';
import {RecoveriesScreen} from './RecoveriesScreen';
import {RecoveryForm} from './RecoveryForm';
import {RecoveryScreen} from './RecoveryScreen';
import {SalesReturnForm} from './SalesReturnForm';
import {SalesReturnScreen} from './SalesReturnScreen';
import {SalesReturnsScreen} from './SalesReturnsScreen';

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
    selectIsUsed: selectUsesEmpties,
  },
};

export const returnScreens: ScreensOf<ReturnParams> = {
  SalesReturn: SalesReturnScreen,
  SalesReturnForm,
  Recovery: RecoveryScreen,
  RecoveryForm,
};
