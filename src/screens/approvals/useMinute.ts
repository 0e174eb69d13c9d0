import {useEffect, useReducer} from 'react';

const MINUTE_MS = 60_000;

/** The present moment. It renders again each minute, so that an age on an open tab stays true. */
export function useMinute(): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, MINUTE_MS);
    return (): void => clearInterval(timer);
  }, []);
  return Date.now();
}
