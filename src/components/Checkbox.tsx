import type {ReactElement} from 'react';
import type {Tone} from '../theme';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

type Props = FieldProps & {value: boolean | undefined; onChange(value: boolean): void; tone?: Tone};

export function Checkbox({
  label,
  error,
  hint,
  value = false,
  onChange,
  tone = 'accent',
}: Props): ReactElement {
  return (
    <Field error={error}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}>
        <ListRow
          title={label}
          detail={hint}
          leading={
            <Icon
              name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={24}
              tone={value ? tone : 'quiet'}
            />
          }
        />
      </Touchable>
    </Field>
  );
}
