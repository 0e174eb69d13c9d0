import type {ReactElement, Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {fonts, makeStyles, size, useTheme} from '../theme';

type Props = TextInputProps & {ref?: Ref<TextInput>};

/** The bare text input inside an InputBox, whose border shows the focus. */
export function Input({style, ...rest}: Props): ReactElement {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    alignSelf: 'stretch',
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
    fontVariant: ['tabular-nums'],
  },
}));
