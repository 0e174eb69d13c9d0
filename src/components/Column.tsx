import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {space} from '../theme';

type Props = {
  children?: ReactNode;
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Column({
  children,
  gap = space.gap,
  align,
  justify,
  grow = false,
  style,
}: Props): ReactElement {
  return (
    <View style={[{gap, alignItems: align, justifyContent: justify}, grow && styles.grow, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1},
});
