import type {Period} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Notice, showProblem, Text} from '../../components';
import {useShowProblem} from '../../hooks/useSend';
import {useShareDownload} from '../../hooks/useShareDownload';
import {useStayAwake} from '../../hooks/useStayAwake';
import {useIsOnline, useToday} from '../../hooks/workspace';
import {SharePeriodSheet} from '../shared/SharePeriodSheet';

/** A busy server finishes other exports before it starts this one. */
const TIMEOUT_MS = 5 * 60_000;

function ExportSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const isOnline = useIsOnline();
  const shareDownload = useShareDownload();
  const toast = useShowProblem();
  useStayAwake();

  async function share(period: Partial<Period>, signal: AbortSignal): Promise<boolean> {
    const problem = await shareDownload({
      path: '/export',
      params: period,
      name: `Draybook ${period.from ? `${period.from} ${period.to}` : today}.zip`,
      mimeType: 'application/zip',
      timeoutMs: TIMEOUT_MS,
      signal,
    });
    if (problem?.code === 'unreachable') showProblem(t('downloads.brokeOff'));
    else if (problem) toast(problem);
    return !problem;
  }

  return (
    <SharePeriodSheet
      title={t('downloads.export')}
      choices={['everything', 'thisMonth', 'lastMonth', 'dates']}
      shareLabel={t('downloads.shareExport')}
      disabled={!isOnline}
      onShare={share}
      onClose={onClose}>
      {isOnline ? (
        <Text tone="quiet">{t('downloads.exportText')}</Text>
      ) : (
        <Notice tone="warning" title={t('problems.unreachable')} />
      )}
    </SharePeriodSheet>
  );
}

export function ExportRow(): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="folder-zip"
        title={t('downloads.export')}
        detail={t('downloads.exportDetail')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ExportSheet onClose={() => setOpen(false)} />}
    </>
  );
}
