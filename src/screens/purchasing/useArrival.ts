import {dueOf, type PurchaseOrder} from '@draybook/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDraft, useDraftValue, type Draft} from '../../hooks/useDraft';
import {useRecord} from '../../hooks/useRecord';
import {useName} from '../../hooks/workspace';
import type {Truck} from '../../params/purchasing';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';
import {arrivalKeyOf, firstDraftOf, type ArrivalDraft} from './arrivalDraft';

type Arrival = {
  draft: Draft<ArrivalDraft>;
  order: PurchaseOrder | undefined;
  expected: ExpectedLine[];
  /** The order's number, or words for having none. */
  name: string;
  supplier: string;
  /** Where the count began. The order may have been moved since. */
  warehouseId: string;
};

/** What is still due comes first, since a second delivery rarely touches the rest. */
function expectedLinesOf(order: PurchaseOrder | undefined): ExpectedLine[] {
  const lines = (order?.lines ?? []).map(line => ({
    productId: line.productId,
    qtyExpected: dueOf(line),
    qtyEarlier: line.qtyReceived,
  }));
  return [
    ...lines.filter(line => line.qtyExpected > 0),
    ...lines.filter(line => line.qtyExpected === 0),
  ];
}

export function useArrival(truck: Truck): Arrival {
  const {t} = useTranslation();
  const reversed = useRecord('receipts', (truck.refused ?? truck).replacesId).row;
  const draft = useDraft(arrivalKeyOf(truck), () => firstDraftOf(truck, reversed));
  const order = useRecord('purchaseOrders', truck.purchaseOrderId).row;
  const expected = useMemo(() => expectedLinesOf(order), [order]);
  const name =
    order?.number ?? t(truck.purchaseOrderId ? 'purchasing.newOrder' : 'purchasing.noOrder');
  return {
    draft,
    order,
    expected,
    name,
    warehouseId: useDraftValue(draft, count => (count.truck ?? truck).warehouseId),
    supplier: useName('suppliers', (order ?? truck).supplierId),
  };
}
