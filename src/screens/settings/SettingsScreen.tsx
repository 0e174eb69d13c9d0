import {may} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ConfirmSheet,
  ListRow,
  Page,
  RowGroup,
  SectionTitle,
  Segmented,
} from '../../components';
import {useDevice} from '../../context/DeviceContext';
import {useSession} from '../../context/SessionContext';
import {themes, useSettings} from '../../context/SettingsProvider';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useRole, useRow, useWorkspace} from '../../hooks/workspace';
import {CompanySheet} from '../accounts/CompanySheet';
import {LanguageChoice} from '../shared/LanguageChoice';
import {ListHeader} from '../shared/ListHeader';
import {ExportRow} from './ExportRow';
import {ShelfLifeRow} from './ShelfLifeRow';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {openUrl} = useDevice();
  const session = useSession();
  const {theme, language, change} = useSettings();
  const {userId, company, http} = useWorkspace();
  const me = useRow('members', userId);
  const role = useRole();
  const count = useAppSelector(({outbox}) => outbox.items.length - outbox.sentIds.length);
  const [sheet, setSheet] = useState<'company' | 'signOut' | null>(null);
  const serverUrl = http.defaults.baseURL;

  return (
    <Page header={<ListHeader title={t('shell.settings')} />}>
      <SectionTitle title={t('shell.sections.phone')} />
      <Card>
        <LanguageChoice />
        <Segmented
          label={t('shell.theme')}
          options={themes.map(value => ({value, label: t(`shell.themes.${value}`)}))}
          value={theme}
          onChange={chosen => void change({theme: chosen})}
        />
      </Card>
      <RowGroup>
        <ListRow
          icon="cloud-upload"
          title={t('sync.waitingToSend')}
          detail={count > 0 ? t('sync.items', {count}) : t('sync.allSent')}
          onPress={() => go.toList('Outbox')}
        />
        <ListRow icon="server" title={t('accounts.server')} detail={serverUrl} />
      </RowGroup>

      {may(role, 'receivingSettings') && (
        <>
          <SectionTitle title={t('purchasing.arrivals')} />
          <RowGroup>
            <ShelfLifeRow />
          </RowGroup>
        </>
      )}

      {role === 'manager' && (
        <>
          <SectionTitle title={t('downloads.companyData')} />
          <RowGroup>
            <ExportRow />
          </RowGroup>
        </>
      )}

      <SectionTitle title={t('accounts.account')} />
      <RowGroup>
        <ListRow
          icon="domain"
          title={company.name}
          detail={t('accounts.changeCompany')}
          onPress={() => setSheet('company')}
        />
        {me?.isAdmin && (
          <ListRow
            icon="account-group"
            title={t('accounts.people')}
            detail={t('accounts.peopleText')}
            onPress={() =>
              void openUrl(`${serverUrl}/companies/${company.id}/people?ui_locales=${language}`)
            }
          />
        )}
        <ListRow
          icon="logout"
          tone="bad"
          title={t('accounts.signOut')}
          detail={`${me?.name} · ${t(`accounts.roles.${role}`)}`}
          onPress={() => setSheet('signOut')}
        />
      </RowGroup>

      {sheet === 'company' && <CompanySheet onClose={() => setSheet(null)} />}
      {sheet === 'signOut' && (
        <ConfirmSheet
          title={t('accounts.signOutQuestion')}
          text={count > 0 ? t('accounts.signOutWithItems', {count}) : t('accounts.signOutText')}
          confirmLabel={t('accounts.signOut')}
          onConfirm={() => session.signOut()}
          onClose={() => setSheet(null)}
        />
      )}
    </Page>
  );
}
