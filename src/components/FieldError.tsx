import type {ReactElement} from 'react';
import {Text} from './Text';
import {useErrorText} from './useErrorText';

type Props = {error: string};

export function FieldError({error}: Props): ReactElement {
  const text = useErrorText(error);
  return (
    <Text role="alert" aria-live="polite" variant="detail" tone="bad">
      {text}
    </Text>
  );
}
