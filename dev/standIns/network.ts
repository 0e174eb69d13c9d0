import type {Network} from '../../src/device/Device';
import type {StandIn} from './StandIn';

export type NetworkControls = {
  readonly isConnected: boolean;
  /** Changes what the phone reports. It doesn't stop a request that the app sends anyway. */
  setConnected(isConnected: boolean): void;
};

export function createNetwork(): StandIn<'network', NetworkControls> {
  const watchers = new Set<(isConnected: boolean) => void>();
  const controls = {
    isConnected: true,
    setConnected(isConnected: boolean): void {
      controls.isConnected = isConnected;
      for (const onChange of watchers) onChange(isConnected);
    },
  };
  const network: Network = {
    watch(onChange) {
      watchers.add(onChange);
      onChange(controls.isConnected);
      return () => {
        watchers.delete(onChange);
      };
    },
  };
  return {parts: {network}, controls};
}
