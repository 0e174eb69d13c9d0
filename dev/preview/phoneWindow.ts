import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import type {StandInControls} from '../standIns';

export const demoRoles = ['manager', 'keeper', 'rep', 'driver', 'newcomer'] as const;

/** `newcomer` is the manager of an empty company. */
export type DemoRole = (typeof demoRoles)[number];

declare global {
  /** What phone.html offers to the controls beside it, to browser tests and to screenshots. */
  interface Window {
    standIns: StandInControls;
    navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;
    signInAs(role: DemoRole): Promise<void>;
    restartApp(): void;
  }
}
