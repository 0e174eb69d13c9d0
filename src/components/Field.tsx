import type {ReactElement, ReactNode} from 'react';
import {Column} from './Column';
import {FieldError} from './FieldError';
import {Text} from './Text';

export type FieldProps = {
  label: string;
  /** A schema's code, such as `required`, or a worded message. */
  error?: string | null;
  hint?: string;
};

/** One of a short fixed list. */
export type Option<Value extends string> = {value: Value; label: string};

type Props = Partial<FieldProps> & {children: ReactNode; width?: number};

/** A label above a control, and its error or hint below. */
export function Field({label, error, hint, width, children}: Props): ReactElement {
  return (
    <Column gap={6} style={{width}}>
      {!!label && <Text variant="label">{label}</Text>}
      {children}
      {!!error && <FieldError error={error} />}
      {!error && !!hint && <Text variant="detail">{hint}</Text>}
    </Column>
  );
}
