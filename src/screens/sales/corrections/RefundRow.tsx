import type {Refund} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../../hooks/useGo';
import {DocumentRow, type RowPlace} from '../DocumentRow';
import {Amount} from '../money/Amount';
import {useWhoAndWhy} from '../useWhoAndWhy';

export function RefundRow({refund, isAtStore}: RowPlace & {refund: Refund}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {id, amountCents, handledBy, reason, voidedBy, voidReason} = refund;
  const tone = voidedBy ? 'quiet' : 'warning';
  return (
    <DocumentRow
      document={refund}
      kind={t('corrections.refund')}
      isAtStore={isAtStore}
      note={useWhoAndWhy(voidedBy ?? handledBy, voidReason ?? reason)}
      icon="cash-refund"
      tone={tone}
      trailing={
        <Amount
          cents={-amountCents}
          tone={tone}
          label={t(voidedBy ? 'money.void' : 'corrections.refund')}
        />
      }
      onPress={() => go.to('Refund', {id})}
    />
  );
}
