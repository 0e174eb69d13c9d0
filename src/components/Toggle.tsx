import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, radius} from '../theme';
import {Field, type FieldProps} from './Field';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

type Props = FieldProps & {
  value: boolean | undefined;
  onChange(value: boolean): void;
  icon?: IconName;
};

/** The whole row is the switch, since a knob alone is too small a target. */
export function Toggle({label, error, hint, value = false, onChange, icon}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Field error={error}>
      <Touchable
        role="switch"
        label={label}
        accessibilityHint={hint}
        aria-checked={value}
        onPress={() => onChange(!value)}>
        <ListRow
          icon={icon}
          title={label}
          detail={hint}
          trailing={
            <View style={[styles.track, value && styles.on]}>
              <View style={styles.knob} />
            </View>
          }
        />
      </Touchable>
    </Field>
  );
}

const useStyles = makeStyles(({colors}) => ({
  track: {width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.edge.quiet},
  on: {alignItems: 'flex-end', backgroundColor: colors.fill},
  knob: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colors.onFill,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
