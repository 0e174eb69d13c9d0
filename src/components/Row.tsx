import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {space} from '../theme';

type Props = {
  children: ReactNode;
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Gives every child the same width, as for two fields side by side. */
  even?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Row({
  children,
  gap = space.gap,
  even = false,
  align = even ? 'stretch' : 'center',
  justify,
  wrap = false,
  style,
}: Props): ReactElement {
  return (
    <View
      style={[
        styles.row,
        {gap, alignItems: align, justifyContent: justify},
        wrap && styles.wrap,
        style,
      ]}>
      {even ? Children.map(children, inEvenCell) : children}
    </View>
  );
}

function inEvenCell(child: ReactNode): ReactNode {
  return isValidElement(child) && <View style={styles.cell}>{child}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  cell: {flex: 1},
});
