import type {Role} from '@draybook/domain';
import {useAppSelector, useRole, useWorkspace} from '../features/hooks';
import type {ListEntry} from './Area';
import type {ListName} from './params';
import {lists} from './routes';

export type NamedList = ListEntry & {name: ListName};

const tabs: Record<Role, ListName[]> = {
  manager: ['Home', 'Arrivals', 'Scan', 'Stock'],
  keeper: ['Home', 'Arrivals', 'Scan', 'Stock'],
  rep: ['Home', 'Scan', 'Stock'],
  driver: ['Home', 'Scan', 'Stock'],
};

function named(name: ListName): NamedList {
  return {...lists[name], name};
}

export function listsFor(role: Role): NamedList[] {
  return (Object.keys(lists) as ListName[]).map(named).filter(list => list.roles.includes(role));
}

export function tabsFor(role: Role): NamedList[] {
  return tabs[role].map(named);
}

export function useBadge({selectBadge}: ListEntry): number {
  const me = {userId: useWorkspace().userId, role: useRole()};
  return useAppSelector(state => selectBadge?.(state, me) ?? 0);
}
