import type {SalesReturn} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGo} from '../../../hooks/useGo';
import {useFormat} from '../../../i18n/FormatContext';
import {DocumentRow, type RowPlace} from '../DocumentRow';
import {useIsCreditKnown} from './useIsCreditKnown';

export function SalesReturnRow({
  salesReturn,
  isAtStore,
}: RowPlace & {salesReturn: SalesReturn}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id, creditCents} = salesReturn;
  return (
    <DocumentRow
      document={salesReturn}
      kind={t('customers.records.salesReturns.tile')}
      isAtStore={isAtStore}
      icon="keyboard-return"
      trailing={useIsCreditKnown(salesReturn) ? format.money(creditCents) : undefined}
      onPress={() => go.to('SalesReturn', {id})}
    />
  );
}
