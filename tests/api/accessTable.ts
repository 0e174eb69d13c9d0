import {randomUUID} from 'node:crypto';
import {deliveryOnTheRoad, examples, sendExample} from '../../dev/examples';

/** Who may do what, written out apart from the code that enforces it. */

const everyone = ['manager', 'keeper', 'rep', 'driver'];
const manager = ['manager'];
const driver = ['driver'];
const warehouse = ['manager', 'keeper'];
const field = ['manager', 'rep', 'driver'];
const goods = ['manager', 'keeper', 'driver'];

const byRoles = groups =>
  groups.flatMap(([roles, names]) => names.split(' ').map(name => [name, roles]));

export const commandRoles = byRoles([
  [manager, 'product productBarcode priceList listPrice packagingType capType'],
  [manager, 'warehouse route noticesSeen'],
  [manager, 'receivingSettings supplierInvoice supplierInvoiceVoid supplierStatement'],
  [manager, 'paymentVoid refundVoid salesReturnVoid recoveryVoid cashHandInVoid'],
  [manager, 'adjustment iouSettle cashWriteOff'],
  [warehouse, 'supplier purchaseOrder purchaseOrderCancel purchaseOrderClose purchaseOrderReopen'],
  [warehouse, 'receipt receiptReversal receiptCorrection packagingCorrection purchaseReturn'],
  [warehouse, 'transfer transferReceipt transferCancel dispatch'],
  [warehouse, 'damageNote emptiesCount cashHandIn'],
  [goods, 'stockCount vanLoad vanLoadWithdrawal'],
  [
    field,
    'customer visit visitCheckOut order payment refund iou salesReturn recovery locationPing',
  ],
  [driver, 'deliveryFailure deliveryPhoto'],
  [everyone, 'orderCancel'],
]);

export const historyRoles = byRoles([
  [
    warehouse,
    'purchaseOrders receipts receiptReversals receiptCorrections purchaseReturns transfers',
  ],
  [warehouse, 'damageNotes emptiesCounts'],
  [goods, 'stockCounts deliveries vanLoads'],
  [field, 'visits payments salesReturns recoveries refunds adjustments'],
  [everyone, 'orders ious cashHandIns'],
  [manager, 'notices supplierInvoices'],
]);

const reportRoles = byRoles([
  [
    manager,
    'overview glance sales-by-day sales-by-product sales-by-customer sales-documents receivables',
  ],
  [manager, 'overdue-ious collections payments packaging packaging-owed vans van-day arrivals'],
]);

const json = body => ({body: JSON.stringify(body), headers: {'content-type': 'application/json'}});
const jpeg = {body: Buffer.from([0xff, 0xd8, 0xff]), headers: {'content-type': 'image/jpeg'}};

function priceList() {
  const body = new FormData();
  body.append(
    'file',
    new Blob(['name,barcode,price,qty\nCider,884912129741,2.10,6']),
    'prices.csv',
  );
  return {body};
}

function command([entity, roles]) {
  const payloadOf = examples[entity] ?? (() => ({lat: 0, lng: 0}));
  async function request(scene, sender) {
    const payload = {id: randomUUID(), ...(await payloadOf(scene, sender))};
    return json({id: randomUUID(), entity, payload, createdAt: new Date().toISOString()});
  }
  return {name: entity, route: 'POST /outbox', roles, request};
}

function report([name, roles]) {
  const day = new Date().toISOString().slice(0, 10);
  const request = ({vanId, rep}) => ({query: {from: day, to: day, day, vanId, userId: rep.userId}});
  return {route: `GET /reports/${name}`, roles, request};
}

function decisions([entity, roles]) {
  async function waiting(scene) {
    const payload = await examples[entity](scene, scene.driver);
    const id = await scene.driver.send(entity, payload);
    return payload.deliveryId ?? id;
  }
  return Object.entries({approve: {}, reject: {reason: 'No'}}).map(([verdict, body]) => ({
    name: `${verdict} ${entity}`,
    route: `POST /approvals/:id/${verdict}`,
    roles,
    request: async scene => ({params: {id: await waiting(scene)}, ...json(body)}),
  }));
}

async function photoOnReceipt(scene) {
  const [id, {keeper}] = [randomUUID(), scene];
  await fetch(`${keeper.serverUrl}/photos/${id}`, {
    ...jpeg,
    method: 'PUT',
    headers: {...keeper.headers, ...jpeg.headers},
  });
  await keeper.send('receipt', {...(await examples.receipt(scene, keeper)), photoId: id});
  return {params: {id}};
}

async function guessAtSentCode(scene) {
  const id = await deliveryOnTheRoad(scene);
  await scene.driver.call('POST', `/deliveries/${id}/code`);
  return {params: {id}, ...json({code: '000000'})};
}

const onDelivery = async scene => ({params: {id: await deliveryOnTheRoad(scene)}});

function record([table, roles], entity) {
  const request = async scene => ({params: {table, id: await sendExample(entity, scene)}});
  return {name: `a record of ${table}`, route: 'GET /records/:table/:id', roles, request};
}

function paper([table, roles], idOf) {
  const request = async scene => ({params: {table, id: await idOf(scene)}});
  return {name: `a paper of ${table}`, route: 'GET /papers/:table/:id', roles, request};
}

/** Each row's `request` makes the records that it needs, and returns the parts of a good request. */
export const accessTable = [
  ...commandRoles.map(command),
  ...historyRoles.map(([table, roles]) => ({route: `GET /history/${table}`, roles})),
  ...reportRoles.map(report),
  ...byRoles([
    [manager, 'customer iou recovery deliveryPhoto'],
    [warehouse, 'vanLoad'],
  ]).flatMap(decisions),
  record(['purchaseOrders', warehouse], 'purchaseOrder'),
  record(['payments', field], 'payment'),
  paper(['purchaseOrders', warehouse], scene => sendExample('purchaseOrder', scene)),
  paper(['receipts', warehouse], scene => sendExample('receipt', scene)),
  paper(['orders', everyone], deliveryOnTheRoad),
  paper(['deliveries', goods], deliveryOnTheRoad),
  paper(['payments', field], scene => sendExample('payment', scene)),
  paper(['customers', field], scene => scene.customerId),
  {route: 'GET /export', roles: manager},
  {route: 'GET /sync', roles: everyone},
  {route: 'GET /clock', roles: everyone},
  {route: 'POST /handshake', roles: everyone, request: () => json({itemIds: [randomUUID()]})},
  {
    route: 'POST /app-errors',
    roles: everyone,
    request: () => json({during: 'saving', name: 'TypeError', frames: []}),
  },
  {
    route: 'GET /stock/moves',
    roles: everyone,
    request: ({lines}) => ({query: {productId: lines[0].productId}}),
  },
  {
    route: 'GET /suppliers/:id/fill-rate',
    roles: warehouse,
    request: ({supplierId}) => ({params: {id: supplierId}}),
  },
  {
    route: 'GET /suppliers/:id/suggestions',
    roles: warehouse,
    request: ({supplierId, warehouseId}) => ({params: {id: supplierId}, query: {warehouseId}}),
  },
  {
    route: 'PUT /photos/:id',
    roles: everyone,
    request: () => ({params: {id: randomUUID()}, ...jpeg}),
  },
  {route: 'GET /photos/:id', roles: warehouse, request: photoOnReceipt, othersGet: 404},
  {route: 'POST /deliveries/:id/code', roles: driver, request: onDelivery},
  {route: 'POST /deliveries/:id/verify', roles: driver, request: guessAtSentCode},
  {route: 'GET /deliveries/:id/last-seen', roles: manager, request: onDelivery},
  {route: 'POST /imports/products/preview', roles: manager, request: priceList},
  {route: 'POST /imports/products', roles: manager, request: priceList},
  {route: 'POST /imports/customers/preview', roles: manager, request: priceList},
  {route: 'POST /imports/customers', roles: manager, request: priceList},
  {route: 'POST /imports/stock/preview', roles: manager, request: priceList},
  {route: 'POST /imports/stock', roles: manager, request: priceList},
].map(row => ({name: row.route, request: () => ({}), othersGet: 403, ...row}));

/** These go by a password or a one-time secret, or tell nothing. */
export const publicRoutes = [
  ...['/health', '/openapi.json', '/.well-known/oauth-authorization-server', '/assets/*', '/'].map(
    path => `GET ${path}`,
  ),
  ...['/oauth/token', '/oauth/revoke', '/sign-out'].map(path => `POST ${path}`),
  ...[
    '/sign-in',
    '/oauth/authorize',
    '/companies/new',
    '/invites/:secret',
    '/resets/:secret',
  ].flatMap(path => [`GET ${path}`, `POST ${path}`]),
];

export const administratorRoutes = [
  'GET /companies/:orgId/people',
  'POST /companies/:orgId/people/:id',
  'POST /companies/:orgId/people/:id/reset',
  'POST /companies/:orgId/invites',
  'POST /companies/:orgId/invites/:id/withdraw',
  'POST /companies/:orgId/resets/:id/withdraw',
  'GET /companies/:orgId/details',
  'POST /companies/:orgId/details',
];

export const managerPages = ['GET /companies/:orgId/export', 'POST /companies/:orgId/export'];
