import type {Role} from '@draybook/domain';
import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';
import type {IconName} from '../../components';
import type {State} from '../../features/store';
import type {ListStart} from '../../params/lists';

export const drawerSections = [
  'top',
  'selling',
  'buying',
  'warehouse',
  'catalogue',
  'phone',
] as const;

/** A screen that keeps the tab bar, and that the drawer lists for its roles. */
export type ListEntry = {
  component: ComponentType<ListStart>;
  title: ParseKeys;
  icon: IconName;
  roles: readonly Role[];
  /** Its place in the tab bar, from 1 to 5, for the roles that have it there. */
  tab?: Partial<Record<Role, number>>;
  /** Without one, it is only a tab. */
  section?: (typeof drawerSections)[number];
  /** While it is false, the drawer leaves the screen out. */
  selectIsUsed?(state: State): boolean;
  /** How many things wait there for this person. */
  selectBadge?(state: State, me: {userId: string; role: Role}): number;
};

/** The screens that open above the tabs. Each gets its route's params as props. */
export type ScreensOf<Params> = {[Name in keyof Params]: ComponentType<NonNullable<Params[Name]>>};
