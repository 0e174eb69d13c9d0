import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Whether this screen is on top, in an app that is in front. */
export function useIsInView(): boolean {
  const [isInFront, setInFront] = useState(true);
  useEffect(() => {
    const changes = AppState.addEventListener('change', state => setInFront(state === 'active'));
    return () => changes.remove();
  }, []);
  return useIsFocused() && isInFront;
}
