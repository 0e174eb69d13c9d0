import type {Role} from '@draybook/domain';
import {useAppSelector, useRole, useWorkspace} from '../hooks/workspace';
import type {ListName} from '../params';
import type {ListEntry} from '../screens/shared/Area';
import {lists} from './routes';

export type NamedList = ListEntry & {name: ListName};

const namedLists = (Object.keys(lists) as ListName[]).map((name): NamedList => ({
  ...lists[name],
  name,
}));

export function listsFor(role: Role): NamedList[] {
  return namedLists.filter(list => list.roles.includes(role));
}

export function tabsFor(role: Role): NamedList[] {
  const placeOf = (list: NamedList): number => list.tab?.[role] ?? 0;
  return listsFor(role)
    .filter(placeOf)
    .sort((a, b) => placeOf(a) - placeOf(b));
}

export function useBadge({selectBadge}: ListEntry): number {
  const me = {userId: useWorkspace().userId, role: useRole()};
  return useAppSelector(state => selectBadge?.(state, me) ?? 0);
}
