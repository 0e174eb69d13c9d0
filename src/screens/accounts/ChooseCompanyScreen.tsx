import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, SectionTitle} from '../../components';
import {CompanyList} from './CompanyList';
import {SignOutFooter} from './SignOutFooter';
import {Welcome} from './Welcome';

type Props = {
  /** The company that was open has deactivated this person, and others remain. */
  hasLostOne: boolean;
};

export function ChooseCompanyScreen({hasLostOne}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Welcome footer={<SignOutFooter />}>
      {hasLostOne && (
        <Notice
          tone="warning"
          title={t('accounts.lostCompany')}
          detail={t('accounts.lostCompanyText')}
        />
      )}
      <SectionTitle title={t('accounts.chooseCompany')} />
      <CompanyList />
    </Welcome>
  );
}
