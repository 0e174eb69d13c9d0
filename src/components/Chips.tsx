import {memo, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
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

function Strip({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}>
      {children}
    </ScrollView>
  );
}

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

/** One choice out of a row that scrolls to the edges of the page. */
export function Chips<Value extends string>(props: Props<Value>): ReactElement {
  return (
    <Strip>
      <Group {...props} />
    </Strip>
  );
}

/** Several filters in one such row. */
export function FilterChips({filters}: {filters: Props<string>[]}): ReactElement {
  return (
    <Strip>
      {filters.map(filter => (
        <Group key={filter.label} {...filter} />
      ))}
    </Strip>
  );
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
