import {createSelector} from '@reduxjs/toolkit';
import {useCallback, type ReactElement} from 'react';
import {useSearch} from '../../../components';
import {selectSetAside} from '../../../features/outboxSelectors';
import type {OutboxItem} from '../../../features/outboxSlice';
import {useAppSelector} from '../../../hooks/workspace';
import {OutboxCard} from '../../shared/unsent/OutboxCard';
import {useCustomerText} from '../../shared/useCustomerText';

const selectSetAsideOrders = createSelector([selectSetAside], items =>
  items.filter((item): item is OutboxItem<'order'> => item.entity === 'order'),
);

/** Orders that the server refused, or that wait behind a refusal. They are in no books. */
export function RefusedOrders({query}: {query: string}): ReactElement {
  const orderText = useCustomerText();
  const textOf = useCallback(({payload}: OutboxItem<'order'>) => orderText(payload), [orderText]);
  const items = useSearch(useAppSelector(selectSetAsideOrders), query, textOf);
  return (
    <>
      {items.map(item => (
        <OutboxCard key={item.id} item={item} />
      ))}
    </>
  );
}
