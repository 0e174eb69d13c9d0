import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {space, type Tone} from '../theme';
import {Card} from './Card';
import {CountBadge} from './CountBadge';
import type {IconName} from './Icon';
import {IconBox} from './IconBox';
import {Text} from './Text';

type Props = {icon: IconName; label: string; onPress(): void; tone?: Tone; count?: number};

export function Tile({icon, label, onPress, tone, count = 0}: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconBox icon={icon} tone={tone} />
      <Text variant="detailStrong" align="center" numberOfLines={2} adjustsFontSizeToFit>
        {label}
      </Text>
      <CountBadge count={count} style={styles.count} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 11,
  },
  count: {position: 'absolute', top: space.sm, right: space.sm},
});
