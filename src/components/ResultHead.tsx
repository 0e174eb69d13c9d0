import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type Tone} from '../theme';
import {Badge} from './Badge';
import type {IconName} from './Icon';
import {IconBox} from './IconBox';
import {Text} from './Text';

type Props = {
  title: string;
  detail?: string;
  badge?: {label: string; tone?: Tone};
  icon?: IconName;
  tone?: Tone;
};

export function ResultHead({
  title,
  detail,
  badge,
  icon = 'check-bold',
  tone = 'good',
}: Props): ReactElement {
  return (
    <View style={styles.head}>
      <IconBox icon={icon} tone={tone} size={72} round />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {!!detail && (
        <Text variant="detail" align="center">
          {detail}
        </Text>
      )}
      {badge && <Badge {...badge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {alignItems: 'center', gap: space.sm, paddingVertical: space.sm},
});
