import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../hooks/useGo';
import type {TransferCountParams} from '../../params/stock';
import {CountingPage} from '../shared/counting/CountingPage';
import {useTransferCount} from './useTransferCount';

export function TransferCountScreen(params: TransferCountParams): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {transfer, way, draft, expected} = useTransferCount(params);
  return (
    <CountingPage
      title={transfer?.number ?? t('transfers.transfer')}
      subtitle={way}
      draft={draft}
      expected={expected}
      unlisted="refuse"
      fillLabel={t('purchasing.everythingArrived')}
      next={{label: t('counting.review'), onPress: () => go.to('TransferReview', params)}}
    />
  );
}
