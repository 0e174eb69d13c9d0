import {screen} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

/** 30 lager in the main warehouse, and an empty depot. */
async function twoWarehouses() {
  const company = await newDock();
  const {dock, manager, warehouse, lager} = company;
  await dock.stocks(lager, 30);
  const depot = await manager.send('warehouse', {name: 'East depot', type: 'fixed'});
  const sends = qty =>
    manager.send('transfer', {fromId: warehouse, toId: depot, lines: [{productId: lager, qty}]});
  return {...company, depot, sends};
}

async function draftOneCase(phone) {
  await phone.open('TransferForm');
  await phone.tap('Add a product');
  await phone.tap('Lager');
  await phone.tap('Done');
}

test('a transfer is cancelled from its own screen', async () => {
  const {keeper, sends, lager, stockOf} = await twoWarehouses();
  const id = await sends(24);
  const phone = await openPhone(keeper);
  await phone.open('Transfer', {id});

  await phone.tap('Cancel transfer');
  await phone.type('Reason', 'The wrong depot');
  await phone.tap('Cancel transfer');

  await phone.sees('Cancelled by Test keeper');
  await phone.hasSentAll();
  expect(await stockOf(lager)).toBe(30);
});

test('an empty depot shows what is on its way there', async () => {
  const {keeper, sends} = await twoWarehouses();
  await sends(24);
  const phone = await openPhone(keeper);

  await phone.open('Stock');
  await phone.tap('East depot');

  expect(await screen.findByText(/24 on the way/)).toBeVisible();
});

test('a draft transfer is still there after a restart', async () => {
  const phone = await openPhone((await twoWarehouses()).keeper);
  await draftOneCase(phone);

  await phone.restart();
  await phone.open('Transfers');

  expect(await screen.findByText('Draft of 1 case')).toBeVisible();
});

test('a transfer that the server refuses for stock is fixed in its form', async () => {
  const {keeper, lager, sends, stockOf} = await twoWarehouses();
  const phone = await openPhone(keeper);
  await phone.goOffline();
  await draftOneCase(phone);
  await phone.tap('Send');
  await sends(10);
  await phone.goOnline();

  await phone.tap('Fix');
  await phone.tap('Make it 20 bottles');
  await phone.tap('Send');

  await phone.sees(/TR-0002/);
  expect(await stockOf(lager)).toBe(0);
});

test('a transfer that is scanned short is received with the reason for its loss', async () => {
  const {keeper, sends} = await twoWarehouses();
  const id = await sends(30);
  const phone = await openPhone(keeper);
  await phone.open('Transfer', {id});

  await phone.tap('Receive');
  await phone.scan(barcodes.lagerCase);
  await phone.tap('Review');
  await phone.type('Reason for the loss', 'Six broke');
  await phone.tap('Receive 1 case');

  await phone.sees('6 bottles lost in transit');
  await phone.hasSentAll();
  expect(await keeper.record('transfers', id)).toMatchObject({
    lossReason: 'Six broke',
    lines: [{qtyReceived: 24}],
  });
});

test('a transfer that was just sent does not offer its sender to receive it', async () => {
  const phone = await openPhone((await twoWarehouses()).keeper);
  await draftOneCase(phone);

  await phone.tap('Send');

  await phone.sees(/TR-0001/);
  expect(screen.queryByLabelText('Receive')).toBeNull();
});
