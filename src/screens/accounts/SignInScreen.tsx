import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer, ListRow, Notice, RowGroup, showProblem, TextField} from '../../components';
import {useSession} from '../../context/SessionContext';
import {useSettings} from '../../context/SettingsProvider';
import {isDraybookServer, originOf} from '../../services/serverAddress';
import {LanguageChoice} from '../shared/LanguageChoice';
import {Welcome} from './Welcome';

type Props = {knownUrl: string | null; hasExpired: boolean};

export function SignInScreen({knownUrl, hasExpired}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {language} = useSettings();
  const [isAsking, setAsking] = useState(!knownUrl);
  const [address, setAddress] = useState(knownUrl ?? '');
  const [error, setError] = useState<string | null>(null);

  async function signIn(): Promise<void> {
    const origin = originOf(address);
    if (!origin) return setError(address.trim() ? 'invalid' : 'required');
    if (isAsking && !(await isDraybookServer(origin))) return setError(t('accounts.noServer'));
    setError(null);
    await session.signIn(origin, language).catch(() => showProblem(t('accounts.signInFailed')));
  }

  return (
    <Welcome
      footer={
        <Footer reason={t('accounts.signInHint')}>
          <Button icon="login" label={t('accounts.signIn')} onPress={signIn} />
        </Footer>
      }>
      {hasExpired && (
        <Notice tone="warning" title={t('accounts.expired')} detail={t('accounts.expiredText')} />
      )}
      {isAsking ? (
        <TextField
          label={t('accounts.server')}
          hint={t('accounts.serverHint')}
          placeholder="draybook.example.com"
          icon="server"
          value={address}
          onChange={setAddress}
          error={error}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <RowGroup>
          <ListRow
            icon="server"
            title={t('accounts.server')}
            detail={address}
            onPress={session.givenServerUrl ? undefined : (): void => setAsking(true)}
          />
        </RowGroup>
      )}
      <LanguageChoice />
    </Welcome>
  );
}
