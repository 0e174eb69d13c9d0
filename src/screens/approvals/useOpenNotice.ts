import type {ManagerNotice} from '@draybook/domain';
import {useGo} from '../../hooks/useGo';
import {useShownRecordId} from '../../hooks/useShownRecordId';
import {documentScreens} from '../shared/documentScreens';

/** Opens the record that a notice is about. */
export function useOpenNotice({
  documentTable,
  documentId,
}: ManagerNotice): (() => void) | undefined {
  const go = useGo();
  const id = useShownRecordId(documentTable, documentId);
  return id ? (): void => go.to(documentScreens[documentTable], {id}) : undefined;
}
