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

/** A report's main figure above its chart. One bar compares nothing, so it isn't drawn. */
export function ChartCard({label, figure, badge, filter, children, ...chart}: Props): ReactElement {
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
      {chart.bars.length > 1 && <BarChart {...chart} />}
      {!!children && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: {maxWidth: '100%'},
});
