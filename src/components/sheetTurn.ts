import {useLayoutEffect, useState} from 'react';
import {Platform} from 'react-native';

/**
 * iOS drops a modal that is presented while another is being dismissed. A Modal that unmounts
 * reports nothing, but ours leave without an animation, so a few frames are enough.
 */
const dismissalMs = 100;

let closingSheets = 0;

/** Runs the action once a sheet that was just closed has left the screen. */
export function afterSheetCloses(action: () => unknown): void {
  if (Platform.OS === 'ios') setTimeout(action, dismissalMs);
  else action();
}

/** False for as long as a sheet that has just mounted must wait for another to leave. */
export function useSheetTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(false);

  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (closingSheets > 0) timer = setTimeout(() => setHasTurn(true), dismissalMs);
    else setHasTurn(true);

    return (): void => {
      clearTimeout(timer);
      closingSheets += 1;
      afterSheetCloses(() => (closingSheets -= 1));
    };
  }, []);

  return hasTurn;
}
