import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DocumentsPage} from '../frame/DocumentsPage';
import {useReport} from '../frame/useReport';

export function SalesOfDayScreen({day}: {day: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <DocumentsPage
      title={t('reports.sales.ofDay')}
      report={useReport('sales-documents', {day}, {onlyAsAsked: true})}
      kinds={['order', 'salesReturn']}
      empty={{
        icon: 'receipt-text',
        title: t('reports.sales.noneThatDay'),
        text: t('reports.sales.note'),
      }}
    />
  );
}
