import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type Tone} from '../theme';
import {Badge} from './Badge';
import {Text} from './Text';
import {useHasLargeText} from './useHasLargeText';

type Props = {figure: string; badge: {label: string; tone?: Tone}};

/** The end of a ListRow. With large text it goes under the words, and takes only one line there. */
export function BadgedFigure({figure, badge}: Props): ReactElement {
  return (
    <View style={useHasLargeText() ? styles.sideBySide : styles.stacked}>
      <Text variant="strong">{figure}</Text>
      <Badge {...badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: {alignItems: 'flex-end', gap: space.xs},
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
});
