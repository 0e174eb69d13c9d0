import {signOffCode} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';

type Props = {triesLeft: number; hasExpired: boolean};

export function CodeNotice({triesLeft, hasExpired}: Props): ReactElement | null {
  const {t} = useTranslation();
  const detail = t('deliveries.code.voidText');

  if (triesLeft === 0) {
    return <Notice tone="bad" icon="lock" title={t('deliveries.code.locked')} detail={detail} />;
  }
  if (hasExpired) {
    return (
      <Notice tone="bad" icon="timer-off" title={t('deliveries.code.expired')} detail={detail} />
    );
  }
  if (triesLeft === signOffCode.tries) return null;
  const title = t('deliveries.code.wrong', {count: triesLeft});
  return <Notice tone="warning" icon="alert-circle" title={title} />;
}
