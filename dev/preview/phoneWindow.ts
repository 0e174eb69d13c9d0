import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import type {Device} from '../../src/device/Device';
import type {StandInControls} from '../standIns';

export const demoRoles = ['manager', 'keeper', 'rep', 'driver', 'newcomer'] as const;

/** `newcomer` is the manager of an empty company. */
export type DemoRole = (typeof demoRoles)[number];

declare global {
  /** What phone.html offers to the controls beside it, browser tests, screenshots and benchmarks. */
  interface Window {
    device: Device;
    standIns: StandInControls;
    navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;
    signInAs(role: DemoRole): Promise<void>;
    restartApp(): void;
  }
}
