import type {Customer, CustomerAccount, Period} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Notice, RowGroup, Text} from '../../components';
import {useSharePaper} from '../../hooks/useShareDownload';
import {useIsOnline} from '../../hooks/workspace';
import {SharePeriodSheet} from '../shared/SharePeriodSheet';
import {useAccountNote} from './useAccountNote';

type Props = {customer: Customer; account: CustomerAccount};

function StatementSheet({customer, account, onClose}: Props & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const sharePaper = useSharePaper();
  const shareAccount = useAccountNote(customer, account);

  async function share(period: Partial<Period>, signal: AbortSignal): Promise<boolean> {
    const title = `${t('downloads.statement')} ${period.to} ${customer.name}`;
    const isShared = await sharePaper({table: 'customers', id: customer.id, title, period, signal});
    if (!isShared) await shareAccount();
    return true;
  }

  return (
    <SharePeriodSheet
      title={t('downloads.statement')}
      choices={['thisMonth', 'lastMonth', 'dates']}
      shareLabel={t('downloads.shareStatement')}
      onShare={share}
      onClose={onClose}>
      {isOnline ? (
        <Text tone="quiet">{t('downloads.statementText')}</Text>
      ) : (
        <Notice tone="warning" title={t('sync.offline')} detail={t('downloads.statementOffline')} />
      )}
    </SharePeriodSheet>
  );
}

export function StatementRow(store: Props): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="file-document"
          title={t('downloads.statement')}
          detail={t('downloads.statementDetail')}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {isOpen && <StatementSheet {...store} onClose={() => setOpen(false)} />}
    </>
  );
}
