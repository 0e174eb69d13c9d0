import {createSelector} from '@reduxjs/toolkit';
import {blankCount} from '../../features/count';
import {draftsOfKind, type DraftOf} from '../../features/draftShapes';
import type {State} from '../../features/store';
import {useDraft, type Draft} from '../../hooks/useDraft';
import type {PickListParams} from '../../params/deliveries';

export type PickListDraft = DraftOf<'pickList'>;

export function usePickListDraft({id, orderIds}: PickListParams): Draft<PickListDraft> {
  return useDraft(`pickList/${id}`, () => ({...blankCount(), id, orderIds}));
}

export const selectPickLists = createSelector(
  [(state: State): State['drafts'] => state.drafts],
  drafts => draftsOfKind(drafts, 'pickList'),
);
