import type {PurchaseOrder} from '@draybook/domain';
import {useGo} from '../../hooks/useGo';
import {useWorkspace} from '../../hooks/workspace';
import {truckOf} from './truck';
import {selectRefusedWork} from './useRefusedWork';

/** Opens an order's count. Refused work is shown first, or its truck would be counted again. */
export function useOpenCount(): (order: PurchaseOrder) => void {
  const go = useGo();
  const {store} = useWorkspace();
  return order => {
    if (selectRefusedWork(store.getState(), order.id).length > 0)
      go.to('PurchaseOrder', {id: order.id});
    else go.to('ArrivalCount', truckOf(order));
  };
}
