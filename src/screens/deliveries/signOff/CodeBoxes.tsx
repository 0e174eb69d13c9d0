import {signOffCode} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OtpTextInput from 'react-native-otp-textinput';
import {fonts, makeStyles, radius, space, useTheme} from '../../../theme';

type Props = {disabled: boolean; onChange(digits: string): void};

export function CodeBoxes({disabled, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  return (
    <OtpTextInput
      inputCount={signOffCode.digits}
      aria-label={t('deliveries.code.digit')}
      keyboardType="number-pad"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      autoFocus={!disabled}
      disabled={disabled}
      handleTextChange={onChange}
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
