import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {size} from '../theme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress(): unknown;
  /** The accessible name. Without it, screen readers read the text inside. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

export function Touchable({onPress, label, style, ...rest}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: size.touch, minHeight: size.touch},
  pressed: {opacity: 0.6},
});
