import {act, screen} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

async function countingLager(ordered, role = 'keeper') {
  const company = await newDock();
  const order = await company.dock.orders({[company.lager]: ordered});
  const phone = await openPhone(company[role]);
  await phone.tap('Harbour Brewing');
  return {...company, order, phone};
}

async function matchUnknownCodeToLagerCase(phone) {
  await phone.scan(barcodes.unknown);
  await phone.tap('Match');
  await phone.tap('Choose');
  await phone.tap('Lager');
  await phone.tap('Count it');
}

test('two cases of 24 and one bottle count as 49', async () => {
  const {phone} = await countingLager(50);

  for (const code of [barcodes.lagerCase, barcodes.lagerCase, barcodes.lager])
    await phone.scan(code);

  expect(screen.getByText('49 counted')).toBeVisible();
});

test('a code that the camera reports 30 times counts once', async () => {
  const {phone} = await countingLager(50);
  await phone.sees(/ to count$/);

  await act(async () => {
    for (let frame = 0; frame < 30; frame++) phone.camera.show(barcodes.lager);
  });

  expect(screen.getByText('1 counted')).toBeVisible();
});

test('scans are undone one by one', async () => {
  const {phone} = await countingLager(50);
  await phone.scan(barcodes.lager);
  await phone.scan(barcodes.lagerCase);

  await phone.tap('Undo');

  expect(screen.getByText('1 counted')).toBeVisible();
});

test('a count opens where it was when the app was killed', async () => {
  const {phone} = await countingLager(50);
  for (let scans = 0; scans < 3; scans++) await phone.scan(barcodes.lager);

  await phone.restart();
  await phone.tap('Count started');

  expect(await screen.findByText('3 counted')).toBeVisible();
});

test('counted, unknown and over each buzz differently', async () => {
  const {phone} = await countingLager(1);

  for (const code of [barcodes.lager, barcodes.unknown, barcodes.lager]) await phone.scan(code);

  expect(phone.buzzes).toEqual(['counted', 'unknown', 'over']);
});

test('the notice of an unknown code stays while the count goes on', async () => {
  const {phone} = await countingLager(50);

  for (const code of [barcodes.lager, barcodes.unknown, barcodes.lager]) await phone.scan(code);

  expect(screen.getByText('2 counted')).toBeVisible();
  expect(screen.getByRole('alert', {name: barcodes.unknown})).toBeVisible();
});

test('an unknown code that a keeper matches counts from then on, and is not saved', async () => {
  const {phone} = await countingLager(50);

  await matchUnknownCodeToLagerCase(phone);
  await phone.scan(barcodes.unknown);

  expect(screen.getByText('48 counted')).toBeVisible();
  expect(phone.line.passed).not.toContain('/outbox');
});

test('an unknown code that a manager matches is saved to the product', async () => {
  const {phone, manager, lager} = await countingLager(50, 'manager');

  await matchUnknownCodeToLagerCase(phone);

  await phone.hasSentAll();
  expect((await manager.record('products', lager)).caseBarcodes).toContainEqual({
    barcode: barcodes.unknown,
    units: 24,
  });
});

test('a known product that is not on the order can be added as an excess', async () => {
  const {phone} = await countingLager(50);

  await phone.scan(barcodes.stout);
  await phone.tap('Add');

  expect(await screen.findByText('1 over')).toBeVisible();
});

test('pallet labels add all their cases, and the line keeps every lot', async () => {
  const {phone, keeper} = await countingLager(480);

  await phone.scan(`02${barcodes.lagerCase}153009303710\u001d10L1`);
  await phone.scan(`02${barcodes.lagerCase}153010313710\u001d10L2`);
  await phone.tap('Review');
  await phone.tap('Post 20 cases to stock');

  await phone.sees('GR-0001 posted');
  expect(Object.values((await keeper.books()).receipts)[0].lines[0].lots).toEqual([
    {lot: 'L1', bestBefore: '2030-09-30', qty: 240},
    {lot: 'L2', bestBefore: '2030-10-31', qty: 240},
  ]);
});

test('a scan writes its draft’s head and its own page, and nothing else', async () => {
  const {phone} = await countingLager(50);
  const setMany = jest.spyOn(phone.device.storage, 'setMany');

  await phone.scan(barcodes.lager);

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
    expect.stringMatching(/\/draft\/[^#]+$/),
    expect.stringMatching(/\/draft\/.+#1$/),
  ]);
});

test('the camera stops when another screen covers it', async () => {
  const {phone} = await countingLager(50);
  await phone.scan(barcodes.lager);

  await phone.tap('Review');

  expect(phone.camera.isActive).toBe(false);
});
