import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {useHasLargeText} from './useHasLargeText';

type Props = {children: ReactNode};

/** Three tiles to a row, or two when the text is large. */
export function TileGrid({children}: Props): ReactElement {
  const width = useHasLargeText() ? '50%' : '33.33%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        tile => isValidElement(tile) && <View style={[styles.cell, {width}]}>{tile}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.gap / 2},
  cell: {padding: space.gap / 2},
});
