import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';

export function UnknownCreditNotice(): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      tone="quiet"
      icon="calculator-variant"
      title={t('returns.serverWorksOutCredit')}
      detail={t('returns.serverWorksOutCreditText')}
    />
  );
}
