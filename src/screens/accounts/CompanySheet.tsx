import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet, Text} from '../../components';
import {CompanyList} from './CompanyList';

export function CompanySheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={t('accounts.chooseCompany')} onClose={onClose}>
      <CompanyList onChosen={onClose} />
      <Text variant="detail">{t('accounts.workStaysWithCompany')}</Text>
    </Sheet>
  );
}
