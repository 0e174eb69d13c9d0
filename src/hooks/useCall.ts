import {useTranslation} from 'react-i18next';
import {showProblem} from '../components';
import {useDevice} from '../context/DeviceContext';

export function useCall(): (phone: string) => Promise<void> {
  const {t} = useTranslation();
  const {openUrl} = useDevice();
  return phone =>
    openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      showProblem(t('shell.callFailed', {phone})),
    );
}
