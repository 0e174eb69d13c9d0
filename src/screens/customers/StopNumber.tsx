import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {radius, useTheme, type Tone} from '../../theme';

type Props = {number: number; tone?: Tone; size?: number};

export function StopNumber({number, tone = 'accent', size = 44}: Props): ReactElement {
  const {colors} = useTheme();
  const look = {minWidth: size, minHeight: size, backgroundColor: colors.tint[tone]};
  return (
    <View style={[styles.disc, look]}>
      <Text variant="strong" tone={tone}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.round},
});
