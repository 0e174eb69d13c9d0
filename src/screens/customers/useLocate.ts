import type {Position} from '@draybook/domain';
import {useCallback} from 'react';
import {useDevice} from '../../context/DeviceContext';

/** Asks for access, then for one fix. It gives null without either. */
export function useLocate(): () => Promise<Position | null> {
  const device = useDevice();
  return useCallback(
    async () =>
      (await device.permissions.request('location')) === 'granted' ? device.locate() : null,
    [device],
  );
}
