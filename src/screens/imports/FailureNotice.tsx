import type {ReactElement} from 'react';
import {Notice} from '../../components';
import {useProblemText} from '../../hooks/useProblemText';
import type {Import} from './useImport';

type Props = {
  failure: Import['failure'];
  /** Stands in place of the file's name. */
  advice?: string;
};

export function FailureNotice({failure, advice}: Props): ReactElement | null {
  const problemText = useProblemText();
  if (!failure) return null;
  return (
    <Notice
      tone="bad"
      title={problemText(failure.problem).title}
      detail={advice ?? failure.fileName}
    />
  );
}
