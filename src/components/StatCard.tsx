import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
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
  /** A quiet note on the left, and a value in colour on the right. */
  footer?: {label: string; value?: string; tone?: Tone};
  onPress?(): void;
};

/** Two of them fit side by side in a `<Row even>`. */
export function StatCard({
  icon,
  label,
  figure,
  tone = 'accent',
  footer,
  onPress,
}: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={10} wrap style={styles.head}>
        <IconBox icon={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="label">{label}</Text>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {figure}
          </Text>
        </View>
      </Row>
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
  head: {flexGrow: 1, alignContent: 'flex-start'},
  words: {maxWidth: '100%'},
});
