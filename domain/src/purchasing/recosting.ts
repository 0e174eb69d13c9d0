import {byProduct} from '../lists';
import {costsOfLine, type Costs} from './costs';
import type {PurchaseOrder} from './purchaseOrder';
import type {Billable} from './supplierInvoice';

function costAlike(a: Costs, b: Costs): boolean {
  return (
    a.costCents === b.costCents && a.caseCostCents === b.caseCostCents && a.caseSize === b.caseSize
  );
}

/** The receipts or returns of an order that no longer have its costs, with them. */
export function recostedBy<Row extends Billable>(
  order: PurchaseOrder,
  documents: Record<string, Row>,
  at: string,
): Row[] {
  const ordered = byProduct(order.lines);
  const costsFor = (line: Billable['lines'][number]): Costs =>
    costsOfLine(ordered.get(line.productId) ?? line);
  return Object.values(documents)
    .filter(({purchaseOrderId}) => purchaseOrderId === order.id)
    .filter(({lines}) => lines.some(line => !costAlike(line, costsFor(line))))
    .map(document => ({
      ...document,
      lines: document.lines.map(line => ({...line, ...costsFor(line)})),
      finishedAt: at,
    }));
}
