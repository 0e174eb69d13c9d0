import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components';

type Props = {
  when: boolean;
  /** Asked at the moment of leaving, because a save leaves before the next render. */
  isSaved(): boolean;
};

/** Holds back the arrow, the swipe and Android's back button while there is typed work. */
export function AskBeforeLeaving({when, isSaved}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(when, ({data: {action}}) => {
    if (isSaved()) navigation.dispatch(action);
    else setLeaving(action);
  });

  if (!leaving) return null;
  return (
    <ConfirmSheet
      danger
      title={t('kit.discardQuestion')}
      text={t('shell.notSavedYet')}
      confirmLabel={t('kit.discard')}
      cancelLabel={t('kit.keepEditing')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
