import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {blankCount} from '../../features/count';
import {draftsOfKind, type DraftOf} from '../../features/draftShapes';
import {useDraft, type Draft} from '../../hooks/useDraft';
import {useAppSelector} from '../../hooks/workspace';
import type {PickListParams} from '../../params/deliveries';

export type PickListDraft = DraftOf<'pickList'>;

export function usePickListDraft({id, orderIds}: PickListParams): Draft<PickListDraft> {
  return useDraft(`pickList/${id}`, () => ({...blankCount(), id, orderIds}));
}

/** The unfinished pick lists without their counts, so that a scan doesn't render the caller again. */
export function usePickLists(): PickListParams[] {
  const orderIdsByList = useAppSelector(
    ({drafts}) =>
      Object.fromEntries(draftsOfKind(drafts, 'pickList').map(list => [list.id, list.orderIds])),
    shallowEqual,
  );
  return useMemo(
    () => Object.entries(orderIdsByList).map(([id, orderIds]) => ({id, orderIds})),
    [orderIdsByList],
  );
}
