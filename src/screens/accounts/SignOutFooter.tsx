import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer} from '../../components';
import {useSession} from '../../context/SessionContext';

export function SignOutFooter(): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  return (
    <Footer>
      <Button variant="soft" label={t('accounts.signOut')} onPress={() => session.signOut()} />
    </Footer>
  );
}
