import {triggerPattern, type HapticEvent} from 'react-native-haptic-feedback';
import type {Buzz} from './Device';

/** They differ in rhythm, because a cheap motor has only one strength. */
const PATTERNS: Record<Buzz, HapticEvent[]> = {
  counted: [pulse(0, 50)],
  over: [pulse(0, 90), pulse(200, 90)],
  unknown: [pulse(0, 550)],
};

export function buzz(kind: Buzz): void {
  // A keeper counts without looking, so a silenced phone still has to buzz.
  triggerPattern(PATTERNS[kind], {enableVibrateFallback: true, ignoreAndroidSystemSettings: true});
}

function pulse(startMs: number, lengthMs: number): HapticEvent {
  return {type: 'continuous', time: startMs, duration: lengthMs, intensity: 1, sharpness: 0.6};
}
