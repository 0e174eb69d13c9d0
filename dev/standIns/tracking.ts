import type {Tracking, TrackingOptions} from '../../src/device/Device';
import type {LocationControls} from './location';
import type {StandIn} from './StandIn';

export type TrackingControls = {
  readonly isOn: boolean;
  /** Reports the present position once, if tracking is on and the phone has a fix. */
  emit(): void;
  /** Turns the phone's location off. Asked to turn it on again, the user gives this answer. */
  turnLocationOff(answer: 'agrees' | 'declines'): void;
  readonly timesAsked: number;
};

export function createTracking(location: LocationControls): StandIn<'tracking', TrackingControls> {
  let running: TrackingOptions | null = null;
  let answerWhileOff: 'agrees' | 'declines' | null = null;
  let timesAsked = 0;
  const tracking: Tracking = {
    async start(options) {
      if (answerWhileOff && options.mayAsk) {
        timesAsked += 1;
        if (answerWhileOff === 'agrees') answerWhileOff = null;
      }
      if (answerWhileOff) options.onLocationOff();
      else running = options;
    },
    async stop() {
      running = null;
    },
  };
  const controls: TrackingControls = {
    get isOn() {
      return running !== null;
    },
    get timesAsked() {
      return timesAsked;
    },
    turnLocationOff(answer) {
      answerWhileOff = answer;
      running?.onLocationOff();
      running = null;
    },
    emit() {
      if (location.fix) running?.onPosition(location.fix);
    },
  };
  return {parts: {tracking}, controls};
}
