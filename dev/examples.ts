import {
  balanceOf,
  forSaleOf,
  openVisitOf,
  stopsFor,
  unsignedOf,
  vanOf,
  type Entity,
  type OrderPayload,
  type Role,
} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import type {Client, Given} from './client';

/** The people and records of a company that the examples are about. */
export type Scene = Record<Role, Client> & {
  warehouseId: string;
  depotId: string;
  vanId: string;
  supplierId: string;
  customerId: string;
  typeId: string;
  /** One unit each of up to ten products that are in stock. */
  lines: OrderPayload['lines'];
};

export async function sceneOf(staff: Record<Role, Client>): Promise<Scene> {
  const books = await staff.manager.books();
  const fixed = Object.values(books.warehouses).filter(each => each.type === 'fixed');
  const warehouseId = fixed.find(each => each.name === 'Main warehouse')!.id;
  const inStock = Object.values(books.products).filter(
    ({id}) => forSaleOf(books.stock, warehouseId, id) > 0,
  );
  return {
    ...staff,
    warehouseId,
    depotId: fixed.find(each => each.id !== warehouseId)!.id,
    vanId: vanOf(books.warehouses, staff.driver.userId)!.id,
    supplierId: Object.keys(books.suppliers)[0]!,
    customerId: Object.values(books.customers).find(each => each.status === 'approved')!.id,
    typeId: Object.keys(books.packagingTypes)[0]!,
    lines: inStock.slice(0, 10).map(({id, priceCents}) => ({productId: id, qty: 1, priceCents})),
  };
}

type Examples = {
  [Name in Entity]: (scene: Scene, sender: Client) => Given<Name> | Promise<Given<Name>>;
};

/** Sends the example of a command, and returns its id. */
export async function sendExample<Name extends Entity>(
  entity: Name,
  scene: Scene,
  sender = scene.manager,
): Promise<string> {
  return sender.send(entity, await examples[entity](scene, sender));
}

export async function approved(entity: Entity, scene: Scene): Promise<string> {
  const id = await sendExample(entity, scene);
  await scene.manager.call('POST', `/approvals/${id}/approve`);
  return id;
}

export async function deliveryOnTheRoad(scene: Scene): Promise<string> {
  const dispatch = await examples.dispatch(scene, scene.manager);
  await scene.manager.send('dispatch', dispatch);
  return dispatch.orderId;
}

async function openVisitId({userId}: Client, {manager}: Scene): Promise<string | undefined> {
  const {rows} = await manager.call<{rows: []}>('GET', `/history/visits?userId=${userId}`);
  return openVisitOf(Object.fromEntries(rows.entries()), userId)?.id;
}

const reason = 'An example';

/** A good payload for every command. Each first makes the records that it needs. */
export const examples: Examples = {
  product: () => ({name: 'Example', barcode: randomUUID(), unit: 'bottle', priceCents: 100}),
  productBarcode: async scene => ({
    productId: await sendExample('product', scene),
    barcode: randomUUID(),
    units: 6,
  }),
  // Archived, since a company has room for only ten in use.
  priceList: () => ({name: 'Example', archived: true}),
  listPrice: async scene => ({
    priceListId: await sendExample('priceList', scene),
    productId: await sendExample('product', scene),
    priceCents: 90,
  }),
  packagingType: () => ({name: 'Example', depositCents: 10}),
  capType: () => ({name: 'Example'}),

  supplier: () => ({name: 'Example'}),
  purchaseOrder: ({supplierId, warehouseId, lines}) => ({
    supplierId,
    warehouseId,
    lines: lines.map(line => ({...line, qtyOrdered: 2})),
  }),
  purchaseOrderCancel: async scene => ({
    purchaseOrderId: await sendExample('purchaseOrder', scene),
  }),
  purchaseOrderClose: async scene => ({purchaseOrderId: await sendExample('purchaseOrder', scene)}),
  async purchaseOrderReopen(scene) {
    const closing = await examples.purchaseOrderClose(scene, scene.manager);
    await scene.manager.send('purchaseOrderClose', closing);
    return closing;
  },
  receipt: async scene => ({
    purchaseOrderId: await sendExample('purchaseOrder', scene),
    lines: scene.lines,
  }),
  receiptReversal: async scene => ({receiptId: await sendExample('receipt', scene), reason}),
  receiptCorrection: async scene => ({
    receiptId: await sendExample('receipt', scene),
    productId: scene.lines[0]!.productId,
    qty: 0,
    reason,
  }),
  receivingSettings: () => ({shelfLifeDays: 30}),
  purchaseReturn: async scene => ({
    supplierId: scene.supplierId,
    warehouseId: scene.warehouseId,
    receiptId: await sendExample('receipt', scene),
    settlement: 'credit',
    lines: scene.lines.map(line => ({...line, reason: 'broken'})),
  }),
  supplierInvoice: async scene => ({
    supplierId: scene.supplierId,
    invoiceNumber: randomUUID(),
    day: '2025-01-01',
    amountCents: 100,
    receiptIds: [await sendExample('receipt', scene)],
    returnIds: [],
  }),
  supplierInvoiceVoid: async scene => ({
    supplierInvoiceId: await sendExample('supplierInvoice', scene),
    reason,
  }),

  warehouse: () => ({name: 'Example', type: 'van'}),
  transfer: ({warehouseId, depotId, lines}) => ({fromId: warehouseId, toId: depotId, lines}),
  transferReceipt: async scene => ({
    transferId: await sendExample('transfer', scene),
    lines: scene.lines,
  }),
  transferCancel: async scene => ({transferId: await sendExample('transfer', scene), reason}),
  damageNote: ({warehouseId, lines}) => ({warehouseId, action: 'markDamaged', reason, lines}),
  stockCount: ({vanId, lines}) => ({
    warehouseId: vanId,
    reason,
    lines: lines.map(line => ({...line, qtyShown: 0, qtyCounted: 1})),
  }),

  customer: () => ({
    name: 'Example',
    contact: '',
    phone: '202 555 0100',
    lat: null,
    lng: null,
    routeId: null,
    creditLimitCents: 0,
  }),
  route: ({rep, customerId}) => ({
    name: 'Example',
    ownerId: rep.userId,
    weekdays: [7],
    stops: stopsFor([customerId]),
  }),
  async visit(scene, sender) {
    if (await openVisitId(sender, scene)) await sendExample('visitCheckOut', scene, sender);
    return {customerId: scene.customerId, checkInLat: null, checkInLng: null};
  },
  visitCheckOut: async (scene, sender) => ({
    visitId: (await openVisitId(sender, scene)) ?? (await sendExample('visit', scene, sender)),
    note: reason,
    photoId: null,
  }),

  async order(scene, sender) {
    const {customerId, warehouseId, vanId, lines} = scene;
    if (sender !== scene.driver) return {customerId, warehouseId, lines, mode: 'normal'};
    await approved('vanLoad', scene);
    return {customerId, warehouseId: vanId, lines, mode: 'van'};
  },
  orderCancel: async (scene, sender) => ({
    orderId: await sendExample('order', scene, sender === scene.keeper ? scene.rep : sender),
    reason,
  }),
  payment: ({customerId}) => ({customerId, amountCents: 100, method: 'cash', orderIds: []}),
  paymentVoid: async scene => ({paymentId: await sendExample('payment', scene), reason}),
  async refund(scene) {
    const {manager, customerId} = scene;
    const account = await manager.record('customerAccounts', customerId);
    const amountCents = Math.max(0, balanceOf(account) + unsignedOf(account)) + 100;
    await manager.send('payment', {customerId, amountCents, method: 'transfer', orderIds: []});
    return {customerId, amountCents: 100, method: 'cash', reason, handedOver: true};
  },
  refundVoid: async scene => ({refundId: await sendExample('refund', scene), reason}),
  adjustment: ({customerId, typeId}) => ({
    customerId,
    amountCents: 100,
    reason,
    packaging: [{typeId, qty: 1}],
  }),
  iou: ({customerId}) => ({customerId, amountCents: 100, dueDate: '2099-01-01', reason}),
  iouSettle: async scene => ({iouId: await approved('iou', scene)}),
  salesReturn: ({customerId, vanId, lines}) => ({
    customerId,
    warehouseId: vanId,
    lines: lines.map(line => ({...line, reason: 'unsold'})),
  }),
  recovery: ({customerId, typeId}) => ({
    customerId,
    kind: 'packaging',
    counts: [{typeId, qty: 1}],
    vanId: null,
  }),
  salesReturnVoid: async scene => ({
    salesReturnId: await sendExample('salesReturn', scene),
    reason,
  }),
  recoveryVoid: async scene => ({recoveryId: await approved('recovery', scene), reason}),

  cashHandIn: ({driver}) => ({holderId: driver.userId, amountCents: 100}),
  cashHandInVoid: async scene => ({cashHandInId: await sendExample('cashHandIn', scene), reason}),
  async cashWriteOff(scene) {
    const holderId = scene.rep.userId;
    await scene.rep.send('payment', {
      customerId: scene.customerId,
      amountCents: 100_000,
      method: 'cash',
      orderIds: [],
    });
    await scene.manager.send('cashHandIn', {holderId, amountCents: 0});
    return {holderId, amountCents: 100, reason};
  },

  dispatch: async scene => ({
    orderId: await sendExample('order', scene),
    driverId: scene.driver.userId,
  }),
  deliveryFailure: async scene => ({deliveryId: await deliveryOnTheRoad(scene), reason}),
  deliveryPhoto: async scene => ({
    deliveryId: await deliveryOnTheRoad(scene),
    photoId: randomUUID(),
  }),
  vanLoadWithdrawal: async scene => ({vanLoadId: await sendExample('vanLoad', scene)}),
  vanLoad: ({vanId, warehouseId, lines}) => ({
    vanId,
    warehouseId,
    direction: 'load',
    lines: lines.map(line => ({...line, qtyRequested: 1})),
    empties: [],
  }),

  emptiesCount: ({warehouseId, typeId}) => ({warehouseId, lines: [{typeId, qty: 10}]}),
  supplierStatement: ({supplierId, typeId}) => ({supplierId, lines: [{typeId, qty: 10}]}),
  packagingCorrection: async scene => ({
    receiptId: await sendExample('receipt', scene),
    handedBack: [{typeId: scene.typeId, qty: 1}],
    reason,
  }),

  async noticesSeen(scene) {
    const {manager, driver} = scene;
    const cancelling = await examples.orderCancel(scene, driver);
    await driver.send('orderCancel', cancelling);
    const path = `/history/notices?documentId=${cancelling.orderId}`;
    const {rows} = await manager.call<{rows: {id: string}[]}>('GET', path);
    return {noticeIds: rows.map(notice => notice.id)};
  },
};
