import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, ListRow, Notice, RowGroup} from '../../components';
import {useSession, useSessionState} from '../../context/SessionContext';

export function CompanyList({onChosen}: {onChosen?(): void}): ReactElement | null {
  const {t} = useTranslation();
  const session = useSession();
  const state = useSessionState();
  const api = state.status === 'signedIn' ? state.api : null;

  // A new token lists a company that was joined since. Without signal, the known ones stay.
  useEffect(() => void api?.refresh().catch(() => {}), [api]);

  if (state.status !== 'signedIn') return null;
  if (state.profile.orgs.length === 0) {
    return (
      <Notice tone="warning" title={t('accounts.noCompany')} detail={t('accounts.noCompanyText')} />
    );
  }
  return (
    <RowGroup>
      {state.profile.orgs.map(({id, name, role}) => (
        <ListRow
          key={id}
          icon="domain"
          title={name}
          detail={t(`accounts.roles.${role}`)}
          trailing={id === state.chosenOrgId ? <Icon name="check" tone="accent" /> : undefined}
          onPress={() => {
            onChosen?.();
            void session.choose(id);
          }}
        />
      ))}
    </RowGroup>
  );
}
