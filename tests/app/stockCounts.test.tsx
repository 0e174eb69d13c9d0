import {screen} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

/** The warehouse holds 30 lager and 12 stout, and the keeper has counted 24 lager. */
async function countedOneCase() {
  const company = await newTrade({inStock: 30});
  await company.dock.stocks(company.stout, 12);
  const phone = await openPhone(company.keeper);
  await phone.goOffline();
  await phone.open('StockCounting', {warehouseId: company.warehouse});
  await phone.scan(barcodes.lagerCase);
  return {...company, phone};
}

async function post(phone) {
  await phone.tap('Routine count');
  await phone.tap('Post the count');
  await phone.sees(/SC-\d+ posted/);
}

test('a count changes only what was counted, and keeps a delivery made since', async () => {
  const {phone, trade, lager, stout, stockOf} = await countedOneCase();
  await trade.delivers(10);
  await phone.goOnline();
  await phone.sees('/ 20');

  await phone.tap('Review');
  await post(phone);

  expect([await stockOf(lager), await stockOf(stout)]).toEqual([14, 12]);
});

test('uncounted products go to 0 when the keeper says there are none', async () => {
  const {phone, stout, stockOf} = await countedOneCase();
  await phone.goOnline();

  await phone.tap('Review');
  await phone.tap('There are none');
  await post(phone);

  expect(await stockOf(stout)).toBe(0);
});

test('a count that the server refuses is kept, and holds once its line is checked', async () => {
  const {phone, trade, lager, stockOf} = await countedOneCase();
  for (const name of ['Review', 'Routine count', 'Post the count']) await phone.tap(name);
  await trade.delivers(28);
  await phone.goOnline();

  for (const name of ['Fix', 'Review', 'That is right']) await phone.tap(name);
  await post(phone);

  expect(await stockOf(lager)).toBe(24);
});

test('a line whose goods moved between its scans has to be checked', async () => {
  const {phone, trade} = await countedOneCase();
  await trade.delivers(10);
  await phone.goOnline();
  await phone.sees('/ 20');
  await phone.scan(barcodes.lagerCase);

  await phone.tap('Review');

  await phone.sees('Check Lager');
  expect(screen.getByLabelText('Post the count')).toBeDisabled();
});

test('a count says why it leaves out a product on a pending load', async () => {
  const {trade, keeper, warehouse} = await newTrade();
  await trade.requestsLoad(24);
  const phone = await openPhone(keeper);

  await phone.open('StockCounting', {warehouseId: warehouse});

  expect(await screen.findByText(/on a van load that waits for approval/)).toBeVisible();
});

test('counting an empty van lets a sale through that was refused for stock', async () => {
  const {trade, keeper, driver, store, van, lager, stockOf} = await newTrade();
  await trade.loadsVan(24);
  const phone = await openPhone(driver);
  await phone.goOffline();
  const lines = [{productId: lager, qtyShown: 24, qtyCounted: 20}];
  await keeper.send('stockCount', {warehouseId: van, reason: 'Miscounted', lines});
  await phone.open('OrderForm', {customerId: store});
  for (const control of ['Add a product', 'Lager', 'Done', 'Confirm sale'])
    await phone.tap(control);
  await phone.goOnline();
  await phone.sees('There isn’t enough stock.');

  await phone.open('StockCounting', {warehouseId: van});
  await phone.tap('Review');
  await phone.sees('Your unsent sales are included');
  await post(phone);

  await phone.hasSentAll();
  expect(Object.values((await driver.books()).orders)).toMatchObject([{lines: [{qty: 24}]}]);
  expect(await stockOf(lager, van)).toBe(0);
});

test('a row of a product’s movements opens its document', async () => {
  const {keeper, lager} = await newTrade();
  const phone = await openPhone(keeper);
  await phone.open('Movements', {productId: lager});

  await phone.tap(/GR-0001/);

  expect(await screen.findByText('GR-0001 posted')).toBeVisible();
});
