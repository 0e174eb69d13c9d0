import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {space} from '../theme';

type Props = {
  children?: ReactNode;
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Column({
  children,
  gap = space.gap,
  align,
  grow = false,
  style,
}: Props): ReactElement {
  return <View style={[{gap, alignItems: align}, grow && styles.grow, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  grow: {flex: 1},
});
