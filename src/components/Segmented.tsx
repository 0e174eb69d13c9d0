import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, space} from '../theme';
import {Field, type FieldProps, type Option} from './Field';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props<Value extends string> = Partial<FieldProps> & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
};

/** One choice out of two to four short words. */
export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.track}>
        {options.map(option => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isChosen && styles.chosen]}>
              <Text variant="detailStrong" tone={isChosen ? 'onFill' : 'text'} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.input + 2,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.input,
  },
  chosen: {backgroundColor: colors.fill},
}));
