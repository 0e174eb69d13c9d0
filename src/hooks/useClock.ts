import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const MINUTE_MS = 60_000;

/** Timers stand still in the background, so returning to the app counts as a tick. */
function onEachMinute(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  const returning = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    returning.remove();
  };
}

/** Something that depends on the time. The component renders again when it has changed. */
export function useClock<Value extends string | number | boolean>(
  read: (now: Date) => Value,
): Value {
  return useSyncExternalStore(onEachMinute, () => read(new Date()));
}

/** The present moment. It renders again each minute, so that an age on an open tab stays true. */
export function useMinute(): number {
  useClock(now => Math.floor(now.getTime() / MINUTE_MS));
  return Date.now();
}
