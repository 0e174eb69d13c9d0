import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {makeStyles, radius, size, space, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useUnlessTypo} from './Typos';
import {useSinglePress} from './useSinglePress';

/** What a part needs to draw a button of its own. */
export type Action = {label: string; icon?: IconName; onPress(): unknown};

type Props = Action & {
  variant?: 'primary' | 'soft' | 'danger' | 'plain';
  disabled?: boolean;
  /** As high as an input, for a button beside a field or inside a card. */
  compact?: boolean;
  /** Takes the spare width of its Row. */
  grow?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  accessibleName?: string;
  /** See `Touchable`. */
  leadsOn?: boolean;
};

const inks = {primary: 'onFill', soft: 'accent', danger: 'onFill', plain: 'accent'} as const;

/** When `onPress` returns a promise, the button is busy and ignores taps until it settles. */
export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  disabled = false,
  compact = false,
  grow = false,
  accessibleName = label,
  leadsOn,
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const unlessTypo = useUnlessTypo(onPress);
  const isMain = variant === 'primary' || variant === 'danger';
  const {isBusy, press} = useSinglePress(isMain ? unlessTypo : onPress);
  const ink = disabled ? 'quiet' : inks[variant];

  return (
    <Touchable
      label={accessibleName}
      onPress={press}
      leadsOn={leadsOn}
      disabled={disabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[variant],
        disabled && variant !== 'plain' && styles.disabled,
        compact && styles.compact,
        grow && styles.grow,
      ]}>
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} tone={ink} />}
        <Text variant="strong" tone={ink} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[ink]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, isDark}) => ({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  primary: {backgroundColor: colors.fill},
  soft: {backgroundColor: colors.raised},
  danger: {backgroundColor: colors.badFill},
  plain: {minHeight: size.touch, paddingHorizontal: space.sm},
  // In the dark, the track has a soft button's colour.
  disabled: {backgroundColor: isDark ? colors.tint.quiet : colors.track},
  compact: {minHeight: size.input},
  grow: {flexGrow: 1, flexShrink: 1},
  content: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm},
  hidden: {opacity: 0},
  label: {flexShrink: 1, fontSize: 16},
}));
