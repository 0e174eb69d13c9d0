import {memo, useEffect, useRef, useState, type ReactElement} from 'react';
import {ScrollView, View, type NativeScrollEvent} from 'react-native';
import {useFormat} from '../i18n/FormatContext';
import {makeStyles, radius, space} from '../theme';
import type {Option} from './Field';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props<Value extends string> = {
  options: readonly (Option<Value> & {count?: number})[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** The group's name for screen readers. */
  label?: string;
};

type ChipProps = {value: string; text: string; isChosen: boolean; onChoose(value: string): void};

/** Chips stand under search fields, and a keystroke should not render them all again. */
const Chip = memo(function Chip({value, text, isChosen, onChoose}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose(value)}
      style={styles.target}>
      <View style={[styles.chip, isChosen && styles.chosen]}>
        <Text variant="detailStrong" tone={isChosen ? 'onFill' : 'text'} align="center">
          {text}
        </Text>
      </View>
    </Touchable>
  );
});

function Group<Value extends string>({
  options,
  value,
  onChange,
  label,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          value={option.value}
          text={option.count ? `${option.label} ${format.number(option.count)}` : option.label}
          isChosen={option.value === value}
          onChoose={onChange}
        />
      ))}
    </View>
  );
}

/** Several screens wide. A company may have hundreds of routes, so the rest come as the row is scrolled. */
const CHIPS_AT_A_TIME = 24;

/** Several filters in one row that scrolls to the edges of the page. */
export function FilterChips<Value extends string>({
  filters,
}: {
  filters: Props<Value>[];
}): ReactElement {
  const styles = useStyles();
  const [reach, setReach] = useState(CHIPS_AT_A_TIME);
  const all = filters.flatMap(filter => filter.options);
  const drawn = new Set(all.slice(0, reach));

  // A list goes back to its first chip when the chosen one is gone, and that may be out of sight.
  const row = useRef<ScrollView>(null);
  const isFirstChosen = filters[0]?.value === all[0]?.value;
  useEffect(() => {
    if (isFirstChosen) row.current?.scrollTo({x: 0, animated: false});
  }, [isFirstChosen]);

  function drawMoreNearTheEnd({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const isNear = contentOffset.x + 2 * layoutMeasurement.width > contentSize.width;
    if (isNear && reach < all.length) setReach(reach + CHIPS_AT_A_TIME);
  }

  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onScroll={event => drawMoreNearTheEnd(event.nativeEvent)}
      scrollEventThrottle={16}
      style={styles.scroll}
      contentContainerStyle={styles.row}>
      {filters.map(({options, ...filter}) => (
        <Group
          key={filter.label ?? ''}
          {...filter}
          options={options.filter(option => drawn.has(option))}
        />
      ))}
    </ScrollView>
  );
}

/** One choice out of such a row. */
export function Chips<Value extends string>(props: Props<Value>): ReactElement {
  return <FilterChips filters={[props]} />;
}

const useStyles = makeStyles(({colors}) => ({
  scroll: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.page, marginVertical: -5},
  row: {gap: space.lg, paddingHorizontal: space.page},
  group: {flexDirection: 'row', gap: space.sm},
  target: {justifyContent: 'center'},
  chip: {
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  chosen: {backgroundColor: colors.fill},
}));
