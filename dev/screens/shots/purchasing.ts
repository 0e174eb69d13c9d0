import type {Receipt} from '@draybook/domain';
import {demoBarcodes} from '../../demo/barcodes';
import {drinkNamed} from '../../demo/drinks';
import {rowNamed} from '../rowNamed';
import type {Phone, Shot} from '../Shot';

function pallet(name: string, cases: number): string {
  return `02${drinkNamed(name).caseBarcode}1530093037${cases}\u001d10L2641`;
}

async function countBeer(phone: Phone): Promise<void> {
  await phone.go('Arrivals');
  await phone.tap('Harbour Brewing');
  await phone.scan(pallet('Harbour Stout 500 ml', 11));
  await phone.scan(pallet('Harbour Pale Ale 330 ml', 10));
  await phone.scan(pallet('Harbour Lager 330 ml', 12));
}

async function reviewBeer(phone: Phone): Promise<void> {
  await countBeer(phone);
  await phone.tap(phone.t('counting.review'));
  await phone.page.getByRole('checkbox').click();
}

async function postBeerOffline(phone: Phone): Promise<void> {
  await phone.offline();
  await reviewBeer(phone);
  await phone.tap(
    phone.t('purchasing.postToStock', {units: phone.t('catalogue.cases', {count: 33})}),
  );
}

async function scanUnknown(phone: Phone): Promise<void> {
  await countBeer(phone);
  await scanDemo(phone, 'nobody knows');
}

function scanDemo(phone: Phone, words: string): Promise<void> {
  return phone.scan(demoBarcodes().find(({label}) => label.includes(words))!.text);
}

async function countTwoLots(phone: Phone): Promise<void> {
  await countBeer(phone);
  await scanDemo(phone, 'a week left');
}

async function wineReceipt(phone: Phone): Promise<Receipt> {
  return (await phone.rows('receipts')).find(receipt => receipt.deliveryNote === 'MC-2291')!;
}

const steps: Record<string, Shot['open']> = {
  arrivals: phone => phone.go('Arrivals'),
  count: countBeer,
  async 'count-line'(phone) {
    await countBeer(phone);
    await phone.tap('Harbour Lager 330 ml');
  },
  'count-short-dated': countTwoLots,
  async 'count-lots'(phone) {
    await countTwoLots(phone);
    await phone.tap('Harbour Lager 330 ml');
  },
  async 'count-cases'(phone) {
    await countBeer(phone);
    await scanDemo(phone, '1 of 3');
  },
  async 'count-cases-sheet'(phone) {
    await countBeer(phone);
    await scanDemo(phone, '1 of 3');
    await phone.tap(phone.t('counting.enterCases'));
  },
  async 'review-repeated'(phone) {
    await reviewBeer(phone);
    await phone.fill(phone.t('purchasing.deliveryNote'), 'DN-88196');
    await phone.page.getByText(phone.t('purchasing.anotherDelivery')).scrollIntoViewIfNeeded();
  },
  async 'review-other-warehouse'(phone) {
    const order = (await phone.rows('purchaseOrders')).find(({status}) => status === 'open');
    const depot = await rowNamed(phone, 'warehouses', 'East depot');
    await phone.go('ArrivalCount', {
      purchaseOrderId: order?.id,
      supplierId: order?.supplierId,
      warehouseId: depot.id,
    });
    await phone.tap(phone.t('purchasing.everythingArrived'));
    await phone.tap(phone.t('counting.review'));
  },
  async 'review-short-dated'(phone) {
    await countTwoLots(phone);
    await scanDemo(phone, 'nobody knows');
    await phone.tap(phone.t('counting.turnAway'));
    await phone.tap(phone.t('counting.review'));
  },
  async correction(phone) {
    const {id, lines} = await wineReceipt(phone);
    const wine = (await phone.rows('products')).find(each => each.id === lines[0]?.productId);
    await phone.go('Receipt', {id});
    await phone.tap(phone.t('shell.moreActions'));
    await phone.tap(phone.t('purchasing.correctLine'));
    await phone.tap(wine!.name);
  },
  'count-unknown': scanUnknown,
  async 'count-match'(phone) {
    await scanUnknown(phone);
    await phone.tap(phone.t('counting.match'));
  },
  review: reviewBeer,
  async 'review-unknown'(phone) {
    await scanUnknown(phone);
    await phone.tap(phone.t('counting.review'));
  },
  posted: postBeerOffline,
  async outbox(phone) {
    await postBeerOffline(phone);
    await phone.tap(phone.t('kit.done'));
    await phone.go('Outbox');
  },
  async reversed(phone) {
    await postBeerOffline(phone);
    await phone.tap(phone.t('shell.moreActions'));
    await phone.tap(phone.t('purchasing.reverseReceipt'));
    await phone.fill(phone.t('kit.reason'), 'Counted on the wrong order');
    await phone.tap(phone.t('purchasing.reverse'));
  },
  'no-order': phone => phone.go('NoOrder'),
  receipts: phone => phone.go('Receipts'),
  receipt: async phone => phone.go('Receipt', {id: (await wineReceipt(phone)).id}),
  order: async phone => phone.go('PurchaseOrder', {id: (await wineReceipt(phone)).purchaseOrderId}),
  async 'order-form'(phone) {
    const orders = await phone.rows('purchaseOrders');
    await phone.go('PurchaseOrderForm', {initial: orders.find(order => order.status === 'open')});
  },
  suppliers: phone => phone.go('Suppliers'),
  supplier: async phone => phone.go('Supplier', {id: (await wineReceipt(phone)).supplierId}),
  'supplier-form': phone => phone.go('SupplierForm'),
  async 'supplier-look-alike'(phone) {
    await phone.go('SupplierForm');
    await phone.fill(phone.t('shell.name'), 'harbour brewing');
  },
  returns: phone => phone.go('PurchaseReturns'),
  return: async phone =>
    phone.go('PurchaseReturn', {id: (await phone.rows('purchaseReturns'))[0]?.id}),
  async 'return-receipts'(phone) {
    await phone.go('PurchaseReturnForm', {initial: {settlement: 'replace'}});
    await phone.tap(phone.t('purchasing.chooseReceipt'));
  },
  async 'return-form'(phone) {
    const {id: receiptId, supplierId, lines} = await wineReceipt(phone);
    const line = {productId: lines[0]?.productId, qty: 72, reason: 'broken'};
    await phone.go('PurchaseReturnForm', {initial: {receiptId, supplierId, lines: [line]}});
  },
};

export const shots: Shot[] = [
  ...Object.entries(steps).map(([name, open]): Shot => ({name, role: 'keeper', open})),
  {
    name: 'shelf-life',
    role: 'manager',
    async open(phone) {
      await phone.go('Settings');
      await phone.tap(phone.t('purchasing.shelfLife'));
    },
  },
  {name: 'arrivals-empty', role: 'newcomer', open: phone => phone.go('Arrivals')},
];
