import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';

type Props = {children: ReactNode};

/** Buttons side by side. They stack when their labels don't fit on one line. */
export function ButtonRow({children}: Props): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => isValidElement(child) && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gap, rowGap: space.sm},
  cell: {flexGrow: 1, minWidth: '44%', maxWidth: '100%', gap: space.sm},
});
