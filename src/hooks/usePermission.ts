import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import type {PermissionName, PermissionStatus} from '../device/Device';

export type Permission = {
  /** Null until the phone has answered. */
  status: PermissionStatus | null;
  /** Asks again or, where the phone no longer asks, opens its settings. */
  allow(): Promise<void>;
};

/**
 * Asks for access when the screen opens, unless the screen explains it first. Notices when it is
 * granted in the phone's settings.
 */
export function usePermission(name: PermissionName, {explainsFirst = false} = {}): Permission {
  const {permissions} = useDevice();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void (explainsFirst ? permissions.check(name) : permissions.request(name)).then(setStatus);
    const returning = AppState.addEventListener('change', async state => {
      if (state === 'active' && (await permissions.check(name)) === 'granted') setStatus('granted');
    });
    return () => returning.remove();
  }, [permissions, name, explainsFirst]);

  async function allow(): Promise<void> {
    if (status === 'blocked') await permissions.openSettings();
    else setStatus(await permissions.request(name));
  }

  return {status, allow};
}
