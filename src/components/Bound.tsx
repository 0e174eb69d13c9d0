import type {ReactElement} from 'react';
import type {Control, FieldPath, FieldPathValue, FieldValues} from 'react-hook-form';
import {useField, type FieldBinding} from './useField';

type Props<Values extends FieldValues, Name extends FieldPath<Values>, Output> = {
  control: Control<Values, unknown, Output>;
  name: Name;
  children(field: FieldBinding<FieldPathValue<Values, Name>>): ReactElement;
};

/** `useField` for an input that comes and goes, where a hook can't be called. */
export function Bound<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: Props<Values, Name, Output>): ReactElement {
  return children(useField(control, name));
}
