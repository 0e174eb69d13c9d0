import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionTitle} from '../../components';
import {CompanyList} from './CompanyList';
import {SignOutFooter} from './SignOutFooter';
import {Welcome} from './Welcome';

export function ChooseCompanyScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Welcome footer={<SignOutFooter />}>
      <SectionTitle title={t('accounts.chooseCompany')} />
      <CompanyList />
    </Welcome>
  );
}
