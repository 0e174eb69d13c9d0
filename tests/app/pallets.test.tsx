import {act, fireEvent, screen} from '@testing-library/react-native';
import {countingLager, postAndShare, scanPallet, tapEach} from '../support/arrival';
import {barcodes} from '../support/company';
import {newDock} from '../support/dock';
import {palletLabel, ssccOf} from '../support/pallets';
import {openPhone} from '../support/phone';

afterEach(() => jest.restoreAllMocks());

test('the three barcodes of a label count its cases once, with their lot and date', async () => {
  const {phone} = await countingLager(240);

  await scanPallet(phone);

  await phone.tap('Review');
  expect(await postAndShare(phone)).toContain('10 cases × Lager (lot L1, best before');
});

test('the same pallet again is already counted', async () => {
  const {phone} = await countingLager(480);
  await scanPallet(phone);
  await phone.restart();
  await phone.tap('Count started');

  await scanPallet(phone);

  expect(screen.getByText('Already counted')).toBeVisible();
  expect(screen.getByText('240 counted')).toBeVisible();
});

test('a pallet on an earlier receipt of the order is already counted', async () => {
  const {phone} = await countingLager(480, ({dock, order, lager}) =>
    dock.receives(order, lager, 240, {pallets: [ssccOf(1)]}),
  );

  await scanPallet(phone);

  expect(screen.getByText('Already counted')).toBeVisible();
  expect(screen.getByText('240 to go')).toBeVisible();
});

test('a pallet that was undone can be scanned again', async () => {
  const {phone} = await countingLager(480);
  await scanPallet(phone);
  await phone.tap('Undo');

  await scanPallet(phone);

  expect(screen.getByText('240 counted')).toBeVisible();
});

test('a label whose count never comes asks for it, and keeps the answer', async () => {
  const {phone} = await countingLager(480);
  const [contents, , sscc] = palletLabel();
  await phone.scan(contents);

  await phone.tap('Enter the cases');
  await phone.type('Cases on this pallet', '10');
  await phone.tap('Count it');
  await phone.scan(sscc);

  expect(screen.getByText('240 counted')).toBeVisible();
  expect(screen.queryByText('How many cases?')).toBeNull();
});

test('the rest of a label adds nothing to a line that was typed meanwhile', async () => {
  const {phone} = await countingLager(480);
  const [contents, count, sscc] = palletLabel();
  for (const code of [contents, count]) await phone.scan(code);
  await phone.tap('Lager');
  await phone.type('Cases of 24', '9');
  await phone.tap('Save line');

  await phone.scan(sscc);

  expect(screen.getByText('216 counted')).toBeVisible();
});

test.each([
  ['its line', ['Lager', 'Save line']],
  ['the menu', ['More actions', 'Close']],
  ['Review', ['Review', 'Back']],
])('a case that is held in view while %s is open counts once', async (_, [open, close]) => {
  const {phone} = await countingLager(480);
  await phone.sees(/ to count$/);
  const start = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(start);
  await act(async () => phone.camera.show(barcodes.lagerCase));

  await phone.tap(open);
  clock.mockReturnValue(start + 20_000);
  await phone.tap(close);
  await act(async () => phone.camera.show(barcodes.lagerCase));

  expect(phone.camera.isActive).toBe(true);
  expect(screen.getByText('24 counted')).toBeVisible();
});

test('keyboard mode is kept for the next screen, where a handheld reads a label', async () => {
  const {phone, warehouse} = await countingLager(480);
  await tapEach(phone, 'Use the keyboard', 'Back');

  await phone.open('StockCounting', {warehouseId: warehouse});
  const entry = await screen.findByLabelText('Type a barcode');
  for (const text of palletLabel())
    await act(async () => fireEvent(entry, 'submitEditing', {nativeEvent: {text}}));

  expect(screen.getByText('240 counted')).toBeVisible();
});

test('the lines of a form take a pallet once', async () => {
  const phone = await openPhone((await newDock()).keeper);
  await phone.open('PurchaseOrderForm');
  await phone.tap('Scan products');

  await scanPallet(phone);
  await scanPallet(phone);

  expect(screen.getByText('Already counted')).toBeVisible();
  expect(screen.getByDisplayValue('10')).toBeVisible();
});
