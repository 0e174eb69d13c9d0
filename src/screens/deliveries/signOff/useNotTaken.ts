import type {ReturnLine} from '@draybook/domain';
import type {DraftOf} from '../../../features/draftShapes';
import {useDraft, useDraftValue, type Draft} from '../../../hooks/useDraft';
import {useRow} from '../../../hooks/workspace';

type NotTaken = {
  draft: Draft<DraftOf<'notTaken'>>;
  notTaken: ReturnLine[];
  /** A code that was sent before this change names the wrong amount. */
  isChanged: boolean;
};

/** What the store leaves with the driver: as typed, or else as the last code or photo had it. */
export function useNotTaken(deliveryId: string): NotTaken {
  const draft = useDraft(`notTaken/${deliveryId}`, () => ({lines: null}));
  const sent = useRow('deliveries', deliveryId)?.notTaken ?? [];
  const notTaken = useDraftValue(draft, ({lines}) => lines) ?? sent;
  const textOf = (lines: ReturnLine[]): string =>
    lines
      .map(line => `${line.productId} ${line.qty} ${line.reason}`)
      .sort()
      .join();
  return {draft, notTaken, isChanged: textOf(notTaken) !== textOf(sent)};
}
