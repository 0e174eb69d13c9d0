import {signOffCode} from '@draybook/domain';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OtpTextInput from 'react-native-otp-textinput';
import {fonts, makeStyles, radius, space, useTheme} from '../../../theme';

type Props = {disabled: boolean; onChange(digits: string): void};

/**
 * The boxes act as one field, whichever is tapped. Left to itself, the library throws on Backspace
 * after a gap, and cuts a pasted code to one digit.
 */
export function CodeBoxes({disabled, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const boxes = useRef<OtpTextInput>(null);
  const code = useRef('');

  function keep(text: string): void {
    code.current = text.replace(/\D/g, '').slice(0, signOffCode.digits);
    onChange(code.current);
  }

  function enter(text: string, box: number): void {
    const added = text.replace(code.current.charAt(box), '');
    const isInPlace = box === code.current.length && /^\d$/.test(text);
    const pasted = [added, text].find(digits => digits.length === signOffCode.digits);
    keep(pasted ?? code.current + added);
    if (!isInPlace) boxes.current?.setValue(code.current);
  }

  function erase(): void {
    keep(code.current.slice(0, -1));
    boxes.current?.setValue(code.current);
  }

  return (
    <OtpTextInput
      ref={boxes}
      inputCount={signOffCode.digits}
      aria-label={t('deliveries.code.digit')}
      keyboardType="number-pad"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      autoFocus={!disabled}
      disabled={disabled}
      // Room for a whole code, pasted after the box's own digit.
      maxLength={signOffCode.digits + 1}
      handleCellTextChange={enter}
      onKeyPress={({nativeEvent}) => nativeEvent.key === 'Backspace' && erase()}
      tintColor={disabled ? colors.line : colors.accent}
      offTintColor={colors.line}
      containerStyle={styles.row}
      textInputStyle={{...styles.box, backgroundColor: disabled ? colors.tint.quiet : colors.card}}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {gap: space.sm},
  box: {
    flex: 1,
    minWidth: 0,
    height: 58,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radius.button,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.bold,
    // The library sets a weight of its own, and the family is already the bold one.
    fontWeight: 'normal',
    fontSize: 24,
  },
}));
