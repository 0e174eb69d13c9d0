import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type Tone} from '../theme';
import {Card} from './Card';
import {Row} from './Row';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useHasLargeText} from './useHasLargeText';

export type Figure = {label: string; value: string; tone?: Tone; onPress?(): void};

type Props = {
  figures: Figure[];
  /** Goes under the figures, such as a ProgressBar. */
  children?: ReactNode;
};

function OneFigure({
  label,
  value,
  tone,
  onPress,
  isHalf,
}: Figure & {isHalf: boolean}): ReactElement {
  const style = [styles.figure, isHalf && styles.half];
  const content = (
    <>
      <Text variant="figure" tone={tone} align="center">
        {value}
      </Text>
      <Text variant="detail" align="center">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

/** A card with two to four large numbers. They wrap rather than lose a digit. */
export function Figures({figures, children}: Props): ReactElement {
  const standInPairs = useHasLargeText() && figures.length === 4;
  return (
    <Card>
      <Row gap={space.page} align="flex-start" wrap>
        {figures.map(figure => (
          <OneFigure key={figure.label} {...figure} isHalf={standInPairs} />
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {flexGrow: 1, minWidth: '20%', maxWidth: '100%'},
  half: {minWidth: '45%'},
});
