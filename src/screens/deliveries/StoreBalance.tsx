import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useCredit} from '../../hooks/useCredit';
import {useName} from '../../hooks/workspace';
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

function OverLimit({customerId}: {customerId: string}): ReactElement | null {
  const {t} = useTranslation();
  const {money} = useFormat();
  const name = useName('customers', customerId);
  const overCents = useCredit(customerId)?.overCents ?? 0;
  if (overCents <= 0) return null;
  return (
    <Notice
      tone="warning"
      title={name}
      detail={t('deliveries.credit.over', {amount: money(overCents)})}
    />
  );
}

/** The same look at many stores shows only those that need one. */
export function StoresOverLimit({customerIds}: {customerIds: string[]}): ReactElement {
  return (
    <>
      {customerIds.map(id => (
        <OverLimit key={id} customerId={id} />
      ))}
    </>
  );
}
