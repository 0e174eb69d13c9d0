import type {VanLoad} from '@draybook/domain';
import {useMemo} from 'react';
import {blankCount} from '../../features/count';
import type {DraftOf} from '../../features/draftShapes';
import {useDraft, type Draft} from '../../hooks/useDraft';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';

export function useLoadCount({id, lines}: VanLoad): {
  draft: Draft<DraftOf<'vanLoad'>>;
  expected: ExpectedLine[];
} {
  const draft = useDraft(`vanLoad/${id}`, () => ({...blankCount(), empties: {}}));
  const expected = useMemo(
    () => lines.map(({productId, qtyRequested}) => ({productId, qtyExpected: qtyRequested})),
    [lines],
  );
  return {draft, expected};
}
