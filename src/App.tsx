import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type Ref} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {DatePickerContext, Toasts} from './components';
import {DeviceContext} from './context/DeviceContext';
import {SessionContext} from './context/SessionContext';
import {SettingsProvider} from './context/SettingsProvider';
import type {Device} from './device/Device';
import {CrashGuard, OuterCrashGuard} from './navigation/CrashGuard';
import {Navigator} from './navigation/Navigator';
import {SignedIn} from './screens/accounts/SignedIn';
import {closeWorkspaceOnLeaving} from './sync/liveWorkspace';
import {Session} from './sync/Session';

type Props = {
  device: Device;
  /** The company's server. Without it, the sign-in screen asks. */
  serverUrl?: string;
  navigationRef?: Ref<NavigationContainerRef<ReactNavigation.RootParamList>>;
};

export function App({device, serverUrl, navigationRef}: Props): ReactElement {
  const [session] = useState(() => new Session(device, serverUrl));

  useEffect(() => {
    closeWorkspaceOnLeaving(device, session);
    void session.open();
    return session.signOuts.start();
  }, [device, session]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <SessionContext value={session}>
            <SettingsProvider>
              <StatusBar barStyle="light-content" />
              <OuterCrashGuard>
                <SignedIn>
                  <DatePickerContext value={device.DatePicker}>
                    <CrashGuard>
                      <Navigator ref={navigationRef} />
                    </CrashGuard>
                  </DatePickerContext>
                </SignedIn>
              </OuterCrashGuard>
              <Toasts />
            </SettingsProvider>
          </SessionContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
