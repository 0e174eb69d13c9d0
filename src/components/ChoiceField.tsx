import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet, type ChoiceSheetProps} from './ChoiceSheet';
import {Field, type FieldProps} from './Field';
import {FieldButton} from './FieldButton';
import type {IconName} from './Icon';

type Props = FieldProps &
  Pick<ChoiceSheetProps, 'options' | 'searchPlaceholder' | 'emptyText' | 'create'> & {
    value: string | null | undefined;
    onChange(id: string): void;
    icon?: IconName;
    placeholder?: string;
    disabled?: boolean;
  };

/** Picks one record, such as a supplier, from a sheet that can be searched. */
export function ChoiceField({
  label,
  error,
  hint,
  value,
  onChange,
  icon,
  placeholder,
  disabled,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const chosen = sheet.options.find(option => option.id === value);

  return (
    <Field label={label} error={error} hint={hint}>
      <FieldButton
        label={label}
        text={chosen?.title}
        placeholder={placeholder ?? t('kit.choose')}
        icon={icon}
        chevron
        invalid={!!error}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          {...sheet}
          title={label}
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
