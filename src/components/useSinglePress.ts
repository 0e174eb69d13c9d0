import {useRef, useState} from 'react';

type SinglePress = {isBusy: boolean; press(): Promise<void>};

/** While the promise that `onPress` returned is pending, further presses do nothing. */
export function useSinglePress(onPress: () => unknown): SinglePress {
  const [isBusy, setBusy] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);

  async function press(): Promise<void> {
    if (isRunning.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await result;
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return {isBusy, press};
}
