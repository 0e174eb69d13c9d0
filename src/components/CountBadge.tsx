import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, radius} from '../theme';
import {Text} from './Text';

type Props = {count: number; style?: StyleProp<ViewStyle>};

/** How many things wait. It draws nothing for none. */
export function CountBadge({count, style}: Props): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="label" tone="onFill" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  badge: {
    minWidth: 19,
    minHeight: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.badFill,
  },
  count: {letterSpacing: 0},
}));
