import {dueOf, type PurchaseOrder, type ReceiptPayload} from '@draybook/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useName} from '../../features/hooks';
import {useDraft, type Draft} from '../../features/useDraft';
import {useRecord} from '../../features/useRecord';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';
import {blankArrival, draftOf, type ArrivalDraft} from './arrivalDraft';

/** What stands at the dock: a supplier's delivery, with or without an order. */
export type Truck = {
  purchaseOrderId: string | null;
  supplierId: string;
  warehouseId: string;
  /** The refused receipt that is being fixed. */
  refused?: ReceiptPayload;
};

export function truckOf({id, supplierId, warehouseId}: PurchaseOrder): Truck {
  return {purchaseOrderId: id, supplierId, warehouseId};
}

export function draftKeyOf({refused, purchaseOrderId, supplierId}: Truck): string {
  return `arrival/${refused?.id ?? purchaseOrderId ?? supplierId}`;
}

export type Arrival = {
  draft: Draft<ArrivalDraft>;
  order: PurchaseOrder | undefined;
  expected: ExpectedLine[];
  /** The order's number, or words for having none. */
  name: string;
  supplier: string;
};

export function useArrival(truck: Truck): Arrival {
  const {t} = useTranslation();
  const draft = useDraft(draftKeyOf(truck), () =>
    truck.refused ? draftOf(truck.refused) : blankArrival(),
  );
  const order = useRecord('purchaseOrders', truck.purchaseOrderId).row;
  const expected = useMemo(
    () =>
      (order?.lines ?? []).map(line => ({
        productId: line.productId,
        qtyExpected: dueOf(line),
        qtyEarlier: line.qtyReceived,
      })),
    [order],
  );
  const name =
    order?.number ?? t(truck.purchaseOrderId ? 'purchasing.newOrder' : 'purchasing.noOrder');
  return {
    draft,
    order,
    expected,
    name,
    supplier: useName('suppliers', (order ?? truck).supplierId),
  };
}
