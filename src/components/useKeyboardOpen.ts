import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

// Only iOS tells of the keyboard before it moves.
const showEvent = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const hideEvent = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

export function useKeyboardOpen(): boolean {
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(showEvent, () => setOpen(true)),
      Keyboard.addListener(hideEvent, () => setOpen(false)),
    ];
    return (): void => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return isOpen;
}
