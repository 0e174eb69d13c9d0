import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, Divider, Row, Text} from '../../../components';
import {space, type Tone} from '../../../theme';
import {BarChart, type BarChartProps} from './BarChart';

type Props = BarChartProps & {
  label: string;
  figure: string;
  badge?: {label: string; tone: Tone} | false;
  /** Goes above the chart, and chooses what it shows. */
  filter?: ReactNode;
  /** Goes under the chart, such as KeyValues. */
  children?: ReactNode;
};

/** A report's main figure above its chart. */
export function ChartCard({label, figure, badge, filter, children, ...chart}: Props): ReactElement {
  const hasSomethingToCompare = chart.bars.length > 1 && chart.bars.some(bar => bar.value !== 0);
  return (
    <Card>
      <Row gap={space.xs} justify="space-between" wrap>
        <View accessible style={styles.words}>
          <Text variant="label">{label}</Text>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {figure}
          </Text>
        </View>
        {badge && <Badge {...badge} />}
      </Row>
      {filter}
      {hasSomethingToCompare && <BarChart {...chart} />}
      {!!children && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: {maxWidth: '100%'},
});
