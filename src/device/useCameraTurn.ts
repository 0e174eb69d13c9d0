import {useEffect, useId, useSyncExternalStore} from 'react';

let wanting: string[] = [];
let holder: string | undefined;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setWanting(ids: string[]): void {
  wanting = ids;
  // A paused camera keeps its turn until another wants one, so that it resumes quickly.
  holder = ids.at(-1) ?? holder;
  for (const listener of listeners) listener();
}

/**
 * Whether this is the one camera that may be mounted: the last that asked. On Android, opening or
 * closing a camera unbinds every other, which then stays dead and reports nothing.
 */
export function useCameraTurn(isWanted: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!isWanted) return;
    setWanting([...wanting, id]);
    return () => setWanting(wanting.filter(other => other !== id));
  }, [id, isWanted]);
  return useSyncExternalStore(subscribe, () => holder === id);
}
