import type {SalesReturn} from '@draybook/domain';
import type {ReactElement} from 'react';
import {ListRow} from '../../../components';
import {useName} from '../../../features/hooks';
import {useFormat} from '../../../i18n/FormatContext';
import {useGo} from '../../../navigation/useGo';
import {useNumberAndDay} from '../money/useNumberAndDay';
import {useIsCreditKnown} from './useIsCreditKnown';

export function SalesReturnRow({salesReturn}: {salesReturn: SalesReturn}): ReactElement {
  const go = useGo();
  const format = useFormat();
  const numberAndDay = useNumberAndDay();
  const {id, number, customerId, createdAt, creditCents} = salesReturn;
  return (
    <ListRow
      icon="keyboard-return"
      title={useName('customers', customerId)}
      detail={numberAndDay(number, createdAt)}
      trailing={useIsCreditKnown(salesReturn) ? format.money(creditCents) : undefined}
      onPress={() => go.to('SalesReturn', {id})}
    />
  );
}
