import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useCredit} from '../../hooks/useCredit';
import {useFormat} from '../../i18n/FormatContext';
import {AccountCard} from '../sales/money/AccountCard';

/** A limit can be lowered after the order was taken, so this is a last look before the goods go. */
export function StoreBalance({customerId}: {customerId: string}): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const overCents = useCredit(customerId)?.overCents ?? 0;
  return (
    <>
      <AccountCard customerId={customerId} />
      {overCents > 0 && (
        <Notice
          tone="warning"
          title={t('deliveries.credit.over', {amount: money(overCents)})}
          detail={t('deliveries.credit.overText')}
        />
      )}
    </>
  );
}
