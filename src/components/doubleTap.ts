import type {GestureResponderEvent} from 'react-native';
import {size} from '../theme';

const DOUBLE_TAP_MS = 600;

type Tap = {x: number; y: number; ms: number};

let firstTap: Tap | undefined;

/** A press from a keyboard or a screen reader has no place. */
function tapOf(event: GestureResponderEvent | undefined): Tap | undefined {
  if (!event?.nativeEvent?.pageX) return undefined;
  const {pageX: x, pageY: y, timestamp: ms = event.timeStamp} = event.nativeEvent;
  return {x, y, ms};
}

/** After this tap, another control may appear under the thumb. */
export function noteFirstTap(event: GestureResponderEvent): void {
  firstTap = tapOf(event);
}

export function isSecondTap(event: GestureResponderEvent): boolean {
  const tap = tapOf(event);
  if (!tap || !firstTap) return false;
  const distance = Math.hypot(tap.x - firstTap.x, tap.y - firstTap.y);
  return distance < size.touch && tap.ms - firstTap.ms < DOUBLE_TAP_MS;
}
