import type {ReactElement} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../theme';
import {Field, type FieldProps} from './Field';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

type Props = FieldProps & {
  value: boolean | undefined;
  onChange(value: boolean): void;
  icon?: IconName;
  disabled?: boolean;
};

export function Toggle({
  label,
  error,
  hint,
  value = false,
  onChange,
  icon,
  disabled,
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <Field error={error}>
      <Touchable
        role="switch"
        label={label}
        accessibilityHint={hint}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}>
        <ListRow
          icon={icon}
          title={label}
          detail={hint}
          trailing={
            <View aria-hidden style={styles.picture}>
              <Switch
                value={value}
                disabled={disabled}
                trackColor={{false: colors.edge.quiet, true: colors.fill}}
                thumbColor={colors.onFill}
                ios_backgroundColor={colors.edge.quiet}
              />
            </View>
          }
        />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The whole row takes the tap, since the switch alone is too small a target.
  picture: {pointerEvents: 'none'},
});
