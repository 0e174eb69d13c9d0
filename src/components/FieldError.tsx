import type {ReactElement} from 'react';
import {AlertText} from './AlertText';
import {useErrorText} from './useErrorText';

type Props = {error: string};

export function FieldError({error}: Props): ReactElement {
  const text = useErrorText(error);
  return (
    <AlertText variant="detail" tone="bad">
      {text}
    </AlertText>
  );
}
