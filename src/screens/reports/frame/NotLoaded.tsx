import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState, Skeleton} from '../../../components';
import type {Report} from './useReport';

export function NotLoaded({report}: {report: Report<unknown>}): ReactElement {
  const {t} = useTranslation();
  if (!report.hasFailed) return <Skeleton />;
  return <ErrorState text={t('reports.needsConnection')} onRetry={report.retry} />;
}
