import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';
import {usePeriodText} from './usePeriodText';
import type {Report} from './useReport';

/** Says which figures stand in for those that didn't load. */
export function KeptNotice({report}: {report: Report<unknown>}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const periodText = usePeriodText();
  const {shown, hasFailed, retry} = report;
  if (!shown || !hasFailed) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('reports.kept', {period: periodText(shown.period)})}
      detail={t(shown.isCut ? 'reports.keptCutText' : 'reports.keptText', {
        time: format.dateTime(shown.loadedAt),
      })}
      onPress={retry}
    />
  );
}
