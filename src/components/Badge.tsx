import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, useTheme, type Tone} from '../theme';
import {Text} from './Text';

type Props = {label: string; tone?: Tone};

export const Badge = memo(function Badge({label, tone = 'accent'}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.holder}>
      <View style={[styles.badge, {backgroundColor: colors.tint[tone]}]}>
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Keeps the badge as wide as its word in a parent that stretches its children.
  holder: {flexDirection: 'row', maxWidth: '100%'},
  badge: {flexShrink: 1, paddingHorizontal: 9, paddingVertical: 4.5, borderRadius: radius.badge},
  label: {letterSpacing: 0.4},
});
