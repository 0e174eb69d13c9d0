import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';

type Props = {icon: IconName; tone?: Tone; size?: number; round?: boolean};

export const IconBox = memo(function IconBox({
  icon,
  tone = 'accent',
  size = 44,
  round = false,
}: Props): ReactElement {
  const {colors} = useTheme();
  const shape = {width: size, height: size, borderRadius: round ? size / 2 : size * 0.32};
  return (
    <View style={[styles.box, shape, {backgroundColor: colors.tint[tone]}]}>
      <Icon name={icon} size={Math.round(size * 0.54)} tone={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center'},
});
