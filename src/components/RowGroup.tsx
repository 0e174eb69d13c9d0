import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {size, space, type Tone} from '../theme';
import {Card} from './Card';
import {Divider} from './Divider';

type Props = {children: ReactNode; tone?: Tone};

/** A card with a divider between its children. Without children it draws nothing. */
export function RowGroup({children, tone}: Props): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Card tone={tone} style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          <View style={styles.row}>{row}</View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: space.xs},
  row: {minHeight: size.touch, justifyContent: 'center', paddingVertical: space.sm},
});
