import {standingOf} from '@draybook/domain';
import {screen} from '@testing-library/react-native';
import {countingLager, scanPallet, tapEach} from '../support/arrival';
import {barcodes} from '../support/company';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

async function afterReceiving120() {
  const company = await newDock();
  const order = await company.dock.orders({[company.lager]: 120});
  const id = await company.dock.receives(order, company.lager, 120);
  return {...company, order, id, phone: await openPhone(company.keeper)};
}

async function reviewingCaseOffline(ordered) {
  const counting = await countingLager(ordered);
  await counting.phone.goOffline();
  await counting.phone.scan(barcodes.lagerCase);
  await counting.phone.tap('Review');
  return counting;
}

test('a corrected line shows on its receipt', async () => {
  const {phone, id} = await afterReceiving120();
  await phone.open('Receipt', {id});
  await tapEach(phone, 'More actions', 'Correct a line');

  await phone.type('Cases of 24', '4');
  await phone.type('Reason', 'Miscounted');
  await phone.tap('Post the correction');

  await phone.sees('GC-0001 · Lager');
  expect(screen.getByText('120 → 96')).toBeVisible();
});

test('a reversed receipt is entered again from its own lines, with its time', async () => {
  const {phone, keeper, id} = await afterReceiving120();
  await phone.open('Receipt', {id});
  await tapEach(phone, 'More actions', 'Reverse this receipt');
  await phone.type('Reason', 'Wrong note');
  await phone.tap('Reverse');

  await tapEach(phone, 'Enter it again', 'Review', 'Post 5 cases to stock');

  await phone.sees('GR-0002 posted');
  const [first, second] = Object.values((await keeper.books()).receipts);
  expect(second.createdAt).toBe(first.createdAt);
});

test('a keeper whose delivery note a colleague used first is asked, and then sees the true stock', async () => {
  const {phone, manager, order, lager} = await reviewingCaseOffline(96);
  await phone.type('Delivery note', 'N-7');
  await phone.tap('Post 1 case to stock');
  await manager.send('receipt', {
    purchaseOrderId: order,
    deliveryNote: 'N-7',
    lines: [{productId: lager, qty: 24}],
  });

  await phone.goOnline();
  await tapEach(phone, 'Fix', 'Review', 'This is another delivery', 'Post 1 case to stock');

  await phone.sees('GR-0002 posted');
  expect(screen.getByText('Stock 24 → 48')).toBeVisible();
});

test('the stock on a posted receipt takes in a colleague’s receipt', async () => {
  const {phone, dock, order, lager} = await reviewingCaseOffline(96);
  await phone.tap('Post 1 case to stock');
  await dock.receives(order, lager, 24);

  await phone.goOnline();

  expect(await screen.findByText('Stock 24 → 48')).toBeVisible();
});

test('"Close it short" does not hold for a line that was added meanwhile', async () => {
  const {phone, dock, order, lager, stout} = await reviewingCaseOffline(48);
  await tapEach(phone, 'Close it short', 'Back');
  await phone.scan(barcodes.lagerCase);
  await tapEach(phone, 'Review', 'Post 2 cases to stock');
  await dock.triesToEdit(order, {[lager]: 48, [stout]: 60});

  await phone.goOnline();

  await phone.sees('GR-0001 posted');
  expect(standingOf(await dock.order(order))).toBe('partial');
});

test('a count whose order was moved meanwhile asks where the goods are', async () => {
  const {phone, manager, order} = await countingLager(24);
  await phone.tap('Everything arrived');
  const north = await manager.send('warehouse', {name: 'North', type: 'fixed'});
  await manager.send('purchaseOrder', {id: order, warehouseId: north});
  await phone.restart();

  await tapEach(phone, 'Count started', 'Review');

  expect(await screen.findByText('The order is now for North')).toBeVisible();
});

test('an order shows its refused receipt in place of an empty count, and its close waits', async () => {
  const {phone, dock, order, lager} = await reviewingCaseOffline(30);
  await tapEach(phone, 'Post 1 case to stock', 'Done');
  await phone.open('PurchaseOrder', {id: order});
  await tapEach(phone, 'More actions', 'Close the order short');
  await phone.sees('Keep the order open');
  await tapEach(phone, 'Close the order short', 'Back');
  await dock.receives(order, lager, 10);

  await phone.goOnline();
  await phone.tap('Work on this order didn’t go through');

  expect(await screen.findByLabelText('Fix')).toBeVisible();
  expect(screen.getByLabelText('Receive')).toBeDisabled();
  expect(standingOf(await dock.order(order))).toBe('partial');
});

test('the shelf life that a manager sets decides a keeper’s warning, offline too', async () => {
  const {phone} = await countingLager(240, async ({manager}) => {
    const own = await openPhone(manager);
    await own.open('Main', {screen: 'Tabs', params: {screen: 'Settings'}});
    await own.tap('Shelf life on arrival');
    await own.type('Days left, at least', '90');
    await own.tap('Save');
    await own.sees('Warn below 90 days');
    await own.hasSentAll();
    screen.unmount();
  });
  await phone.goOffline();

  await scanPallet(phone, {daysLeft: 60});

  expect(screen.getByText(/Only 60 days left/)).toBeVisible();
});

test('a replacement from Home asks for its receipt, and the goods are due again', async () => {
  const {phone, dock, order} = await afterReceiving120();
  await tapEach(phone, 'Send back', 'Replacement', 'Scan products');
  await phone.scan(barcodes.lagerCase);
  await tapEach(phone, 'Stop scanning', 'Post return');
  expect(phone.outbox()).toEqual([]);

  await tapEach(phone, /^Came with receipt/, 'GR-0001', 'Post return');

  await phone.sees('PR-0001 posted');
  expect((await dock.order(order)).lines).toMatchObject([{qtyReceived: 96}]);
});

test('choosing the receipt of a replacement fills in its supplier', async () => {
  const {dock, keeper, lager} = await newDock();
  await keeper.send('supplier', {name: 'Vale Cider', phone: ''});
  await dock.stocks(lager, 24);
  const phone = await openPhone(keeper);

  await tapEach(phone, 'Send back', 'Replacement', /^Came with receipt/, 'GR-0001');

  expect(await screen.findByText('Harbour Brewing')).toBeVisible();
});

test('a receipt shows its returns', async () => {
  const {phone, dock, id, lager} = await afterReceiving120();
  await dock.returns(id, lager, 12);

  await phone.open('Receipt', {id});

  expect(await screen.findByText('PR-0001')).toBeVisible();
});
