import type {Approval, Tally, VanLoad} from '@draybook/domain';
import {useMemo} from 'react';
import {blankCount, type Count} from '../../features/count';
import {useDraft, type Draft} from '../../hooks/useDraft';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';

/** `empties` holds only the counts that the approver has changed. */
type LoadCount = Count & {empties: Tally; rest?: Approval['rest']};

export function useLoadCount({id, lines}: VanLoad): {
  draft: Draft<LoadCount>;
  expected: ExpectedLine[];
} {
  const draft = useDraft<LoadCount>(`vanLoad/${id}`, () => ({...blankCount(), empties: {}}));
  const expected = useMemo(
    () => lines.map(({productId, qtyRequested}) => ({productId, qtyExpected: qtyRequested})),
    [lines],
  );
  return {draft, expected};
}
