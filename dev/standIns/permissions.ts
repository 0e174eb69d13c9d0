import type {PermissionName, Permissions, PermissionStatus} from '../../src/device/Device';
import type {StandIn} from './StandIn';

export type PermissionControls = {
  readonly timesSettingsOpened: number;
  statusOf(name: PermissionName): PermissionStatus;
  /** Each starts as granted. `answer` is what a request makes of it: by default, the same. */
  set(name: PermissionName, status: PermissionStatus, answer?: PermissionStatus): void;
};

export function createPermissions(): StandIn<'permissions', PermissionControls> {
  const statuses = new Map<PermissionName, PermissionStatus>();
  const answers = new Map<PermissionName, PermissionStatus>();
  const controls = {
    timesSettingsOpened: 0,
    statusOf: (name: PermissionName): PermissionStatus => statuses.get(name) ?? 'granted',
    set(name: PermissionName, status: PermissionStatus, answer = status): void {
      statuses.set(name, status);
      answers.set(name, answer);
    },
  };
  const permissions: Permissions = {
    check: async name => controls.statusOf(name),
    async request(name) {
      statuses.set(name, answers.get(name) ?? 'granted');
      return controls.statusOf(name);
    },
    async openSettings() {
      controls.timesSettingsOpened += 1;
    },
  };
  return {parts: {permissions}, controls};
}
