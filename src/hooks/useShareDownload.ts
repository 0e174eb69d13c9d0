import type {PaperTable, Period} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {showProblem} from '../components';
import {selectUnsent} from '../features/outboxSelectors';
import type {ServerFile} from '../services/downloads';
import {problemOf, type Problem} from '../services/problems';
import {useIsOnline, useWorkspace} from './workspace';

type Paper = {
  table: PaperTable;
  id: string;
  title: string;
  period?: Partial<Period>;
  signal?: AbortSignal;
};

/** Hands a file of the server's to the share sheet, or answers why it couldn't be had. */
export function useShareDownload(): (file: ServerFile) => Promise<Problem | null> {
  const {t} = useTranslation();
  const {download, store, sync} = useWorkspace();

  return async file => {
    // The server would leave out the work that it hasn't got yet.
    const isUpToDate = selectUnsent(store.getState()).length === 0 || (await sync.now());
    if (file.signal?.aborted) return null;
    if (!isUpToDate) return {code: 'unreachable'};
    try {
      const {share} = await download(file);
      if (!file.signal?.aborted) await share().catch(() => showProblem(t('shell.shareFailed')));
      return null;
    } catch (error) {
      return file.signal?.aborted ? null : problemOf(error);
    }
  };
}

/** Shares a record's PDF. Answers false without signal, or when the server gives none. */
export function useSharePaper(): (paper: Paper) => Promise<boolean> {
  const {language} = useTranslation().i18n;
  const isOnline = useIsOnline();
  const shareDownload = useShareDownload();

  return async ({table, id, title, period, signal}) => {
    if (!isOnline) return false;
    const problem = await shareDownload({
      path: `/papers/${table}/${id}`,
      params: {language, ...period},
      name: `${title}.pdf`,
      mimeType: 'application/pdf',
      signal,
    });
    return !problem;
  };
}
