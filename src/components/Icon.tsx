import {memo, type ReactElement} from 'react';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme, type Tone} from '../theme';

export type IconName = MaterialDesignIconsIconName;

type Props = {name: IconName; size?: number; tone?: Tone | 'text' | 'onFill'};

/** Screen readers skip icons: the control around one carries the label. */
export const Icon = memo(function Icon({name, size = 22, tone = 'quiet'}: Props): ReactElement {
  const {colors} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[tone]} />;
});
