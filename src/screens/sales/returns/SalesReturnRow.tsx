import type {SalesReturn} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import {DocumentRow, type RowPlace} from '../DocumentRow';
import {Amount} from '../money/Amount';
import {useWhoAndWhy} from '../useWhoAndWhy';
import {useIsCreditKnown} from './useIsCreditKnown';

export function SalesReturnRow({
  salesReturn,
  isAtStore,
}: RowPlace & {salesReturn: SalesReturn}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id, creditCents, voidedBy, voidReason} = salesReturn;
  const credit = useIsCreditKnown(salesReturn) ? format.money(creditCents) : undefined;
  return (
    <DocumentRow
      document={salesReturn}
      kind={t('customers.records.salesReturns.tile')}
      isAtStore={isAtStore}
      icon="keyboard-return"
      tone={voidedBy ? 'quiet' : undefined}
      note={useWhoAndWhy(voidedBy, voidReason)}
      trailing={
        voidedBy ? (
          <Amount cents={creditCents} tone="quiet" label={t('returns.statuses.voided')} />
        ) : (
          credit
        )
      }
      onPress={() => go.to('SalesReturn', {id})}
    />
  );
}
