import {useFocusEffect} from '@react-navigation/native';
import {createSelector} from '@reduxjs/toolkit';
import {useCallback, useState} from 'react';
import {blankCount} from '../../features/count';
import {draftsOfKind, type DraftOf} from '../../features/draftShapes';
import type {State} from '../../features/store';
import {useDraft, type Draft} from '../../hooks/useDraft';
import {useWorkspace} from '../../hooks/workspace';
import type {PickListParams} from '../../params/deliveries';

export type PickListDraft = DraftOf<'pickList'>;

export function usePickListDraft({id, orderIds}: PickListParams): Draft<PickListDraft> {
  return useDraft(`pickList/${id}`, () => ({...blankCount(), id, orderIds}));
}

const selectPickLists = createSelector([(state: State): State['drafts'] => state.drafts], drafts =>
  draftsOfKind(drafts, 'pickList'),
);

/**
 * The unfinished pick lists. They are followed only while the screen is on top, since it would
 * otherwise render with each scan on the pick list that covers it.
 */
export function usePickLists(): PickListDraft[] {
  const {store} = useWorkspace();
  const [lists, setLists] = useState(() => selectPickLists(store.getState()));
  useFocusEffect(
    useCallback(() => {
      const read = (): void => setLists(selectPickLists(store.getState()));
      read();
      return store.subscribe(read);
    }, [store]),
  );
  return lists;
}
