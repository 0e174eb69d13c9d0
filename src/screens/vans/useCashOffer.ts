import {bagOf, mayCountCashOf, type VanLoad} from '@draybook/domain';
import {selectBooks} from '../../features/books';
import {useGo} from '../../hooks/useGo';
import {useRole, useWorkspace} from '../../hooks/workspace';

/** Leaves a load that was just decided. After an approved unload, it leads on to the driver's cash. */
export function useCashOffer({vanId, direction}: VanLoad): (isApproved: boolean) => void {
  const go = useGo();
  const {store, userId} = useWorkspace();
  const me = {id: userId, role: useRole()};

  return isApproved => {
    // The decision has synced, and may have brought the driver's last payments.
    const books = selectBooks(store.getState());
    const isUnloaded = direction === 'unload' && isApproved;
    const holderId = isUnloaded && books.warehouses[vanId]?.driverId;
    if (holderId && bagOf(books, holderId).heldCents > 0 && mayCountCashOf(holderId, me))
      go.instead('CashHandInForm', {initial: {holderId}});
    else go.back();
  };
}
