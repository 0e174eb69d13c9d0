import type {Position} from '@draybook/domain';
import type {PermissionControls} from './permissions';
import type {StandIn} from './StandIn';

export type LocationControls = {
  /** What the app can learn of the position: nothing while it lacks the permission. */
  readonly fix: Position | null;
  /** Null, the default, is a phone that gets no fix. */
  set(position: Position | null): void;
};

export function createLocation(
  permissions: PermissionControls,
): StandIn<'locate', LocationControls> {
  let position: Position | null = null;
  const controls: LocationControls = {
    get fix() {
      return permissions.statusOf('location') === 'granted' ? position : null;
    },
    set(next) {
      position = next;
    },
  };
  return {parts: {locate: async () => controls.fix}, controls};
}
