import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type Tone} from '../theme';
import {Text} from './Text';

type Props = {label: string; value: string; tone?: Tone};

export function KeyValue({label, value, tone}: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text tone="quiet">{label}</Text>
      <Text variant="strong" tone={tone} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.gap},
  // A figure stands on the right, and a text of several lines reads from the left.
  value: {marginLeft: 'auto', maxWidth: '100%'},
});
