import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {size} from '../theme';
import {isSecondTap, noteFirstTap} from './doubleTap';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress(): unknown;
  /** The accessible name. Without it, screen readers read the text inside. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  /** It opens a step whose own button takes its place, so the second half of a double tap is dropped. */
  leadsOn?: boolean;
};

export function Touchable({onPress, label, style, leadsOn, ...rest}: Props): ReactElement {
  function press(event: GestureResponderEvent): unknown {
    if (isSecondTap(event)) return undefined;
    if (leadsOn) noteFirstTap(event);
    return onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={press}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: size.touch, minHeight: size.touch},
  pressed: {opacity: 0.6},
});
