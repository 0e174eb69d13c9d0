import {memo, type ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {typography, useTheme, type TextVariant, type Tone} from '../theme';

type Props = TextProps & {
  variant?: TextVariant;
  /** Details and labels are quiet unless told otherwise. `text` is the full text colour. */
  tone?: Tone | 'text' | 'onFill';
  align?: 'left' | 'center' | 'right';
};

export const Text = memo(function Text({
  variant = 'body',
  tone,
  align,
  style,
  ...rest
}: Props): ReactElement {
  const {colors} = useTheme();
  const usualTone = variant === 'detail' || variant === 'label' ? 'quiet' : 'text';
  const color = colors[tone ?? usualTone];
  return <NativeText style={[typography[variant], {color, textAlign: align}, style]} {...rest} />;
});
