import {sumOf} from '@draybook/domain';
import type {Step, Stored, StoredItem, StoredWork} from './Step';

type Goods = {productId: string; qty: number}[];
type PostedLine = {productId: string; qtyCounted: number; qtyShown: number};
type Shelf = {warehouseId: string; productId: string};

const timeOf = (item: StoredItem): number => Date.parse((item.actor as {at: string}).at);

const isVanSale = ({entity, payload}: StoredItem): boolean =>
  entity === 'order' && payload.mode === 'van';

function unitsOn({lines = []}: Stored, productId: string): number {
  return sumOf(lines as Goods, line => (line.productId === productId ? line.qty : 0));
}

/** What a queued item did to the figure that format 1 showed for a shelf. */
function effectOf({entity, payload}: StoredItem, shelf: Shelf, {books}: StoredWork): number {
  const rowOf = (table: string, id: unknown): Stored | undefined => books[table]?.[String(id)];
  const purchase = rowOf('purchaseOrders', payload.purchaseOrderId);
  const order = rowOf('orders', payload.orderId);
  const receipt = rowOf('receipts', payload.receiptId);
  const ways: Record<string, [placeId: unknown, sign: number, document?: Stored]> = {
    orderCancel: [order?.warehouseId, 1, order],
    receiptReversal: [receipt?.warehouseId, -1, receipt],
    receipt: [purchase?.warehouseId ?? payload.warehouseId, 1],
    salesReturn: [payload.warehouseId, 1],
    transferReceipt: [rowOf('transfers', payload.transferId)?.toId, 1],
    order: [payload.warehouseId, -1],
    purchaseReturn: [payload.warehouseId, -1],
    transfer: [payload.fromId, -1],
  };
  if (entity === 'stockCount' && payload.warehouseId === shelf.warehouseId) {
    const line = (payload.lines as PostedLine[]).find(each => each.productId === shelf.productId);
    return line ? line.qtyCounted - line.qtyShown : 0;
  }
  const [placeId, sign = 0, document = payload] = ways[entity] ?? [];
  return placeId === shelf.warehouseId ? sign * unitsOn(document, shelf.productId) : 0;
}

/**
 * Format 1 kept no time for a line, only the figure that it showed then. So the line was counted
 * before the queued work that has changed that figure since, and no later than `latest`.
 */
function momentOf(shelf: Shelf, qtyShown: number, latest: number, work: StoredWork): string {
  const done = work.items.filter(item => !item.lastError);
  const pulled = Number(work.books.stock?.[shelf.warehouseId]?.[shelf.productId] ?? 0);
  let shown = pulled + sumOf(done, item => effectOf(item, shelf, work));
  let at = latest;
  for (const item of [...done].reverse()) {
    if (shown === qtyShown) break;
    shown -= effectOf(item, shelf, work);
    at = timeOf(item) - 1;
  }
  return new Date(shown === qtyShown ? at : latest).toISOString();
}

/** The goods of the van's sales that were set aside, which format 1 added to what was counted. */
function soldAside(shelf: Shelf, aside: StoredItem[]): number {
  const cancelledIds = aside
    .filter(item => item.entity === 'orderCancel')
    .map(item => item.payload.orderId);
  const sales = aside
    .filter(item => isVanSale(item) && item.payload.warehouseId === shelf.warehouseId)
    .filter(sale => !cancelledIds.includes(sale.payload.id));
  return sumOf(sales, sale => unitsOn(sale.payload, shelf.productId));
}

function countOf(count: StoredItem, work: StoredWork): Stored {
  const warehouseId = String(count.payload.warehouseId);
  const ahead = work.items.filter(item => item.position < count.position);
  // Posting a count sent the sales again that were refused for stock, so those are now behind it.
  const aside = work.items.filter(
    item => timeOf(item) < timeOf(count) && (item.lastError || item.position > count.position),
  );
  const lines = (count.payload.lines as PostedLine[]).map(({productId, qtyCounted, qtyShown}) => {
    const shelf = {warehouseId, productId};
    const countedAt = momentOf(shelf, qtyShown, timeOf(count), {...work, items: ahead});
    const sold = soldAside(shelf, aside);
    return {
      productId,
      countedAt,
      qtyCounted: Math.max(0, qtyCounted - sold),
      qtyShown: Math.max(0, qtyShown - sold),
    };
  });
  return {...count.payload, lines};
}

function countDraftOf(draft: Stored, subjectId: string, work: StoredWork): Stored {
  const refused = work.items.find(item => item.payload.id === subjectId && item.lastError);
  const warehouseId = String(refused?.payload.warehouseId ?? subjectId);
  const lastUsed = Math.max(Date.parse(work.syncedAt ?? '') || 0, ...work.items.map(timeOf));
  const aside = work.items.filter(item => item.lastError);

  function dated([productId, line]: [string, {qtyExpected: number}]): [string, Stored] {
    const shelf = {warehouseId, productId};
    const at = momentOf(shelf, line.qtyExpected + soldAside(shelf, aside), lastUsed + 1, work);
    return [productId, {...line, moment: {from: at, at, qtyAtFirst: line.qtyExpected}}];
  }

  // With no trace of when the phone was used, the lines count as of when they are posted.
  if (lastUsed === 0) return draft;
  const pages = draft.pages as Record<string, {qtyExpected: number}>[];
  return {...draft, pages: pages.map(page => Object.fromEntries(Object.entries(page).map(dated)))};
}

function hasLeft({entity, payload, lastError}: StoredItem): boolean {
  const isPick = entity === 'dispatch' && !payload.fromDriverId;
  return !lastError && (isPick || entity === 'transfer' || entity === 'purchaseReturn');
}

/** Queued work says that its goods have left, and counts say what was there and when. */
export const stockWork: Step = {
  item(item, work) {
    const handedOver = {...item, payload: {...item.payload, handedOver: true}};
    if (isVanSale(item)) return {...handedOver, lastError: null, attempts: 0};
    if (item.entity === 'stockCount') return {...item, payload: countOf(item, work)};
    return hasLeft(item) ? handedOver : item;
  },
  draft(draft, key, work) {
    const [kind, subjectId = ''] = key.split('/');
    if (kind === 'stockCount') return countDraftOf(draft, subjectId, work);
    // One answer for a whole unload says nothing of what the van holds beyond the request.
    const {rest: _rest, ...counted} = draft;
    return kind === 'vanLoad' ? {...counted, damaged: {}, rests: {}} : draft;
  },
};
