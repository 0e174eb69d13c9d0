import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, useTheme, type Tone} from '../theme';

type ProgressSegment = {value: number; tone: Tone};

type Props = {
  segments: ProgressSegment[];
  /** What a full bar stands for. Segments that add up to more share the whole bar. */
  total: number;
  /** Leave it out where the text beside the bar gives the figures: screen readers then skip it. */
  label?: string;
};

export function ProgressBar({segments, total, label}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const filled = segments.filter(segment => segment.value > 0);
  const done = filled.reduce((sum, segment) => sum + segment.value, 0);
  const whole = Math.max(total, done);

  return (
    <View
      role="progressbar"
      accessible={!!label}
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={whole > 0 ? Math.round((100 * done) / whole) : 0}
      style={styles.track}>
      {filled.map(({value, tone}, index) => (
        <View
          key={index}
          style={{width: `${(100 * value) / whole}%`, backgroundColor: colors[tone]}}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {
    width: '100%',
    height: 6,
    flexShrink: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.track,
  },
}));
