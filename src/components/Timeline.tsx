import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, space, type Tone} from '../theme';
import type {IconName} from './Icon';
import {IconBox} from './IconBox';
import {Text} from './Text';

export type TimelineEvent = {title: string; detail?: string | null; tone?: Tone; icon?: IconName};

type Props = {events: TimelineEvent[]};

/** What happened to a record, in order. It has no ground of its own: put it in a Card. */
export function Timeline({events}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="list">
      {events.map(({title, detail, tone, icon = 'check'}, index) => {
        const hasNext = index < events.length - 1;
        return (
          <View key={index} role="listitem" accessible style={styles.event}>
            <View style={styles.rail}>
              <IconBox icon={icon} tone={tone} size={28} round />
              {hasNext && <View style={styles.line} />}
            </View>
            <View style={[styles.words, hasNext && styles.spaced]}>
              <Text variant="strong">{title}</Text>
              {!!detail && <Text variant="detail">{detail}</Text>}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  event: {flexDirection: 'row', gap: space.gap},
  rail: {alignItems: 'center'},
  line: {flex: 1, width: 2, marginVertical: 3, borderRadius: 1, backgroundColor: colors.track},
  words: {flex: 1, paddingTop: space.xs},
  spaced: {paddingBottom: space.page},
}));
