import type {Tracking, TrackingOptions} from '../../src/device/Device';
import type {LocationControls} from './location';
import type {StandIn} from './StandIn';

export type TrackingControls = {
  readonly isOn: boolean;
  /** Reports the present position once, if tracking is on and the phone has a fix. */
  emit(): void;
};

export function createTracking(location: LocationControls): StandIn<'tracking', TrackingControls> {
  let running: TrackingOptions | null = null;
  const tracking: Tracking = {
    async start(options) {
      running = options;
    },
    async stop() {
      running = null;
    },
  };
  const controls: TrackingControls = {
    get isOn() {
      return running !== null;
    },
    emit() {
      if (location.fix) running?.onPosition(location.fix);
    },
  };
  return {parts: {tracking}, controls};
}
