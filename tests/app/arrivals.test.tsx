import {screen, waitFor} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

async function awaitingLager(ordered) {
  const company = await newDock();
  const order = await company.dock.orders({[company.lager]: ordered});
  return {...company, order, phone: await openPhone(company.keeper)};
}

async function review(phone, code = barcodes.lagerCase) {
  await phone.tap('Harbour Brewing');
  await phone.scan(code);
  await phone.tap('Review');
}

test('scanning a case on the arrivals list opens the order that expects it', async () => {
  const {phone} = await awaitingLager(48);
  await phone.tap('Arrivals');

  await phone.tap('Scan a case to find its order');
  await phone.scan(barcodes.lagerCase);

  expect(await screen.findByRole('heading', {name: 'PO-0001'})).toBeVisible();
});

test.each([
  [120, 48, '2 of 5 cases'],
  [120, 50, '2 cases + 2 bottles of 5 cases'],
  [126, 48, '2 cases of 5 cases + 6 bottles'],
])('an order for %i bottles with %i in reads "%s"', async (ordered, received, text) => {
  const {dock, lager, keeper} = await newDock();
  await dock.receives(await dock.orders({[lager]: ordered}), lager, received);

  await openPhone(keeper);

  expect(await screen.findByText(text)).toBeVisible();
});

test('an excess can be posted only once it is ticked', async () => {
  const {phone} = await awaitingLager(20);
  await review(phone);
  expect(screen.getByLabelText('Post 1 case to stock')).toBeDisabled();

  await phone.tap('Accept 4 bottles extra ($4.00)');

  expect(screen.getByLabelText('Post 1 case to stock')).toBeEnabled();
});

test('changing the count clears the tick', async () => {
  const {phone} = await awaitingLager(20);
  await review(phone);
  await phone.tap(/^Accept 4/);

  await phone.tap('Back');
  await phone.scan(barcodes.lager);
  await phone.tap('Undo');
  await phone.tap('Review');

  expect(await screen.findByRole('checkbox')).not.toBeChecked();
});

test('goods past their date are flagged before posting', async () => {
  const {phone} = await awaitingLager(24);

  await review(phone, `01${barcodes.lagerCase}1524013110L9`);

  expect(await screen.findByText(/Lager: lot L9, best before 31 Jan 2024/)).toBeVisible();
});

test('a delivery note that was used before gets a warning that names its receipt', async () => {
  const {phone, keeper, order, lager} = await awaitingLager(48);
  await keeper.send('receipt', {
    purchaseOrderId: order,
    deliveryNote: 'DN-7',
    lines: [{productId: lager, qty: 1}],
  });
  await review(phone);

  await phone.type('Delivery note', 'dn-7 ');

  expect(await screen.findByText('This delivery note is already on GR-0001')).toBeVisible();
});

test('a keeper who was beaten to the order is asked about the new excess, with the count kept', async () => {
  const {phone, dock, order, lager, stockOf} = await awaitingLager(27);
  await phone.goOffline();
  await review(phone);
  await phone.tap('Post 1 case to stock');
  await dock.receives(order, lager, 5);

  await phone.goOnline();
  await phone.tap('Fix');
  await phone.tap('Review');
  await phone.tap(/^Accept 2 bottles extra/);
  await phone.tap('Post 1 case to stock');

  await phone.hasSentAll();
  expect(await stockOf(lager)).toBe(29);
});

test('a queued receipt for an order that was closed is shown to the keeper', async () => {
  const {phone, dock, order, lager, stockOf} = await awaitingLager(28);
  await phone.goOffline();
  await review(phone);
  await phone.tap('Post 1 case to stock');
  await phone.tap('Done');
  await dock.receives(order, lager, 4);
  await dock.closes(order);

  await phone.goOnline();

  expect(await screen.findByText(/^Receipt: The order is closed/)).toBeVisible();
  expect(await stockOf(lager)).toBe(4);
});

test('the goods-received note lists the differences, offline too', async () => {
  const {phone} = await awaitingLager(30);
  await phone.goOffline();
  await review(phone);
  await phone.tap('Post 1 case to stock');

  await phone.tap('Share note');

  expect(phone.shared[0].message).toContain(
    'Received\n1 case × Lager\n\nDifferences\nLager: 6 short',
  );
});

test('a photo taken offline uploads by itself', async () => {
  const {phone, manager} = await awaitingLager(24);
  await phone.goOffline();
  await review(phone);
  await phone.tap('Photo');
  await phone.tap('Take the photo');
  await phone.sees('Retake');
  await phone.tap('Post 1 case to stock');

  await phone.goOnline();

  await phone.hasSentAll();
  const [{photoId}] = Object.values((await manager.books()).receipts);
  const download = () =>
    fetch(`${manager.serverUrl}/photos/${photoId}`, {headers: manager.headers});
  await waitFor(async () => expect((await download()).status).toBe(200));
});

test('reversing a receipt whose goods are gone shows the shortfall', async () => {
  const {dock, keeper, lager} = await newDock();
  const id = await dock.stocks(lager, 30);
  await dock.returns(null, lager, 25);
  const phone = await openPhone(keeper);
  await phone.open('Receipt', {id});

  await phone.tap('More actions');
  await phone.tap('Reverse this receipt');
  await phone.type('Reason', 'Wrong truck');
  await phone.tap('Reverse');

  expect(await screen.findByText('Lager: 25 short, 5 in stock')).toBeVisible();
});

test('a return to the supplier shows its shortfall on the line, and posts once it fits', async () => {
  const {dock, keeper, supplier, lager, stockOf} = await newDock();
  await dock.stocks(lager, 20);
  const phone = await openPhone(keeper);
  await phone.open('PurchaseReturnForm', {initial: {supplierId: supplier}});
  await phone.tap('Scan products');
  await phone.scan(barcodes.lagerCase);
  await phone.sees('4 short');

  await phone.tap('Make it 20 bottles');
  await phone.tap('Post return');

  await phone.sees('PR-0001 posted');
  expect(await stockOf(lager)).toBe(0);
});

test('a replacement on a closed order is warned of before posting', async () => {
  const {dock, keeper, supplier, lager} = await newDock();
  const order = await dock.orders({[lager]: 48});
  const receiptId = await dock.receives(order, lager, 24);
  await dock.closes(order);
  const phone = await openPhone(keeper);
  await phone.open('PurchaseReturnForm', {initial: {supplierId: supplier, receiptId}});

  await phone.tap('Replacement');

  expect(await screen.findByText(/^The order is closed. Choose credit/)).toBeVisible();
});
