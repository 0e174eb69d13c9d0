import {useTranslation} from 'react-i18next';
import {showDone} from '../components';
import {useGo} from './useGo';

/** What most forms do once they are saved. */
export function useSavedAndBack(): () => void {
  const {t} = useTranslation();
  const go = useGo();
  return () => {
    showDone(t('shell.saved'));
    go.back();
  };
}
