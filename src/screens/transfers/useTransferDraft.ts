import type {TransferPayload} from '@draybook/domain';
import {v4 as newId} from 'uuid';
import {useDraft, type Draft} from '../../hooks/useDraft';
import {useFixedWarehouses} from '../../hooks/useFixedWarehouses';

/** The transfer that is being put together. Fixing a refused one leaves that draft alone. */
export function useTransferDraft(refused?: TransferPayload): Draft<TransferPayload> {
  const [fromId = '', toId = ''] = useFixedWarehouses().map(warehouse => warehouse.id);
  return useDraft(
    `transfer/${refused?.id ?? 'new'}`,
    () => refused ?? {id: newId(), fromId, toId, lines: []},
  );
}
