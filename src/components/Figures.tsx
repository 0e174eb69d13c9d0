import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type Tone} from '../theme';
import {Card} from './Card';
import {Row} from './Row';
import {Text} from './Text';

export type Figure = {label: string; value: string; tone?: Tone};

type Props = {
  figures: Figure[];
  /** Goes under the figures, such as a ProgressBar. */
  children?: ReactNode;
};

/** A card with two to four large numbers. They wrap rather than lose a digit. */
export function Figures({figures, children}: Props): ReactElement {
  return (
    <Card>
      <Row gap={space.page} align="flex-start" wrap>
        {figures.map(({label, value, tone}) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="figure" tone={tone} align="center">
              {value}
            </Text>
            <Text variant="detail" align="center">
              {label}
            </Text>
          </View>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {flexGrow: 1, minWidth: '20%', maxWidth: '100%'},
});
