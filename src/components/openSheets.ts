import {useLayoutEffect, useSyncExternalStore} from 'react';

let openSheets = 0;
const listeners = new Set<() => void>();

function change(by: number): void {
  openSheets += by;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return (): void => void listeners.delete(listener);
}

export function useCountAsOpenSheet(): void {
  useLayoutEffect(() => {
    change(1);
    return (): void => change(-1);
  }, []);
}

/** How many sheets lie over the screen. */
export function useOpenSheets(): number {
  return useSyncExternalStore(subscribe, () => openSheets);
}
