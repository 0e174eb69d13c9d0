import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {RowGroup} from './RowGroup';
import {Touchable} from './Touchable';

type Props<Value extends string> = Partial<FieldProps> & {
  options: readonly {value: Value; title: string; detail?: string}[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
};

export function RadioGroup<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label}>
        <RowGroup>
          {options.map(option => {
            const isChosen = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="radio"
                label={option.title}
                accessibilityHint={option.detail}
                aria-checked={isChosen}
                onPress={() => onChange(option.value)}>
                <ListRow
                  title={option.title}
                  detail={option.detail}
                  leading={
                    <Icon
                      name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                      size={24}
                      tone={isChosen ? 'accent' : 'quiet'}
                    />
                  }
                />
              </Touchable>
            );
          })}
        </RowGroup>
      </View>
    </Field>
  );
}
