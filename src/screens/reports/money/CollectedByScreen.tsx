import {paymentMethods, type ReportQuery} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useName} from '../../../hooks/workspace';
import {DocumentsPage} from '../frame/DocumentsPage';
import {useReport} from '../frame/useReport';

export function CollectedByScreen({userId, from, to}: ReportQuery<'payments'>): ReactElement {
  const {t} = useTranslation();
  return (
    <DocumentsPage
      title={useName('members', userId)}
      report={useReport('payments', {userId, from, to}, {onlyAsAsked: true})}
      kinds={paymentMethods}
      empty={{
        icon: 'cash',
        title: t('reports.collections.none'),
        text: t('reports.collections.note'),
      }}
    />
  );
}
