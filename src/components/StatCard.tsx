import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {space, type Tone} from '../theme';
import {Card} from './Card';
import {Divider} from './Divider';
import type {IconName} from './Icon';
import {IconBox} from './IconBox';
import {Row} from './Row';
import {Text} from './Text';

type Props = {
  icon: IconName;
  label: string;
  figure: string;
  tone?: Tone;
  /** Puts the figure under its icon on any phone. Set it on both cards of a row. */
  hasLongFigure?: boolean;
  /** A quiet note on the left, and a value in colour on the right. */
  footer?: {label: string; value?: string; tone?: Tone};
  onPress?(): void;
};

/** Below this, only some figures fit beside their icon, so all of them go under it. */
const ROOMY_WIDTH = 385;
/** The figures of two cards stay level when only one label wraps. */
const TWO_LABEL_LINES = 30;

/** Two of them fit side by side in a `<Row even>`. */
export function StatCard({
  icon,
  label,
  figure,
  tone = 'accent',
  hasLongFigure,
  footer,
  onPress,
}: Props): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const name = <Text variant="label">{label}</Text>;
  const amount = (
    <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
      {figure}
    </Text>
  );
  const isNarrow = hasLongFigure || width / fontScale < ROOMY_WIDTH;

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.head}>
        <Row
          gap={isNarrow ? space.sm : 10}
          wrap={!isNarrow}
          style={{minHeight: TWO_LABEL_LINES * fontScale}}>
          <IconBox icon={icon} tone={tone} size={isNarrow ? 32 : 44} />
          <View style={styles.words}>
            {name}
            {!isNarrow && amount}
          </View>
        </Row>
        {isNarrow && amount}
      </View>
      {footer && (
        <>
          <Divider />
          <Row gap={space.xs} justify="space-between" wrap>
            <Text variant="detail">{footer.label}</Text>
            {!!footer.value && (
              <Text variant="detailStrong" tone={footer.tone ?? tone}>
                {footer.value}
              </Text>
            )}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, paddingHorizontal: space.gap},
  head: {gap: space.xs},
  words: {flexShrink: 1, maxWidth: '100%'},
});
