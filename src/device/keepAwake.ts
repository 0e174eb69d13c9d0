import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

/** The library has one switch, and a screen that closes must not turn it off for the next. */
let holders = 0;

export function keepAwake(): () => void {
  holders += 1;
  activateKeepAwake();
  return () => {
    holders -= 1;
    if (holders === 0) deactivateKeepAwake();
  };
}
