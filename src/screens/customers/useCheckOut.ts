import {v4 as newId} from 'uuid';
import type {DraftOf} from '../../features/draftShapes';
import {useSend} from '../../hooks/useSend';
import {useWorkspace} from '../../hooks/workspace';

export type VisitNotes = DraftOf<'visit'>;

export const noNotes = (): VisitNotes => ({note: '', photoId: null});

/** Ends a visit with the note and the photo that this phone has kept for it. */
export function useCheckOut(): (visitId: string) => Promise<boolean> {
  const send = useSend();
  const {store} = useWorkspace();
  return visitId => {
    const key = `visit/${visitId}`;
    const notes = (store.getState().drafts[key] as VisitNotes | undefined) ?? noNotes();
    return send('visitCheckOut', {id: newId(), visitId, ...notes}, {draft: {key}});
  };
}
