import type {ReactElement} from 'react';
import {makeStyles, radius, size, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {useSinglePress} from './useSinglePress';

type Props = {
  icon: IconName;
  label: string;
  onPress(): unknown;
  /** `soft` stands beside a Button. `veil` lies on the camera picture. */
  variant?: 'plain' | 'soft' | 'veil';
  tone?: Tone | 'text' | 'onFill';
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'veil' ? 'onFill' : 'accent',
  disabled = false,
}: Props): ReactElement {
  const styles = useStyles();
  const {isBusy, press} = useSinglePress(onPress);
  return (
    <Touchable
      label={label}
      onPress={press}
      disabled={disabled}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], (disabled || isBusy) && styles.dimmed]}>
      <Icon name={icon} size={24} tone={disabled && tone !== 'onFill' ? 'quiet' : tone} />
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {alignItems: 'center', justifyContent: 'center'},
  plain: {width: size.touch, height: size.touch},
  soft: {
    width: size.button,
    height: size.button,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
  veil: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    backgroundColor: colors.veil,
  },
  dimmed: {opacity: 0.4},
}));
