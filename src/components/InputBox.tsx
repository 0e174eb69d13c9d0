import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, radius, size, space} from '../theme';
import {Icon, type IconName} from './Icon';

type Props = {
  children: ReactNode;
  icon?: IconName;
  focused?: boolean;
  invalid?: boolean;
  disabled?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function InputBox({
  children,
  icon,
  focused,
  invalid,
  disabled,
  trailing,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        !!trailing && styles.withTrailing,
        focused && styles.focused,
        invalid && styles.invalid,
        disabled && styles.disabled,
        style,
      ]}>
      {icon && <Icon name={icon} />}
      {children}
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  box: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  withTrailing: {paddingRight: 0},
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.bad},
  disabled: {backgroundColor: colors.tint.quiet},
}));
