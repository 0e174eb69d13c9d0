import {screen} from '@testing-library/react-native';
import {countingLager, postAndShare, scanPallet, tapEach} from '../support/arrival';
import {barcodes} from '../support/company';

async function refuseThreeOfAll(phone) {
  await tapEach(phone, 'Everything arrived', 'Lager');
  await phone.type('Refused', '3');
  await tapEach(phone, 'Save line', 'Review');
  return postAndShare(phone);
}

test('3 refused of 48 counted leaves 45 in stock and the order partial', async () => {
  const {phone, dock, order, lager, stockOf} = await countingLager(48);

  await refuseThreeOfAll(phone);

  expect([await stockOf(lager), await dock.statusOf(order)]).toEqual([45, 'partial']);
});

test('refused goods are not also called short', async () => {
  const {phone} = await countingLager(24);

  expect(await refuseThreeOfAll(phone)).toContain(
    '21 bottles × Lager\n\nDifferences\nLager: 3 refused (Broken)',
  );
});

test('an expired pallet that is refused at Review is not stocked', async () => {
  const {phone, lager, stockOf} = await countingLager(240);
  await scanPallet(phone, {daysLeft: -5});

  await tapEach(phone, 'Review', 'Refuse 240 bottles', 'Post the refusal');

  await phone.sees('GR-0001 posted');
  expect(await stockOf(lager)).toBe(0);
});

test('the note gives each lot its quantity, and names the one that was refused', async () => {
  const {phone} = await countingLager(408);
  await scanPallet(phone, {lot: 'L1', cases: 10, serial: 1});
  await scanPallet(phone, {lot: 'L2', cases: 2, serial: 2, daysLeft: -5});
  await scanPallet(phone, {lot: 'L3', cases: 5, serial: 3});

  await tapEach(phone, 'Review', 'Refuse 48 bottles');

  expect(await postAndShare(phone)).toMatch(
    /15 cases × Lager \(240 × lot L1, [^;]+; 120 × lot L3, .+\n\nDifferences\nLager: 48 refused \(Expired; lot L2/,
  );
});

test('a pallet with 7 days left is warned of at the scan and at Review', async () => {
  const {phone} = await countingLager(240);

  await scanPallet(phone, {daysLeft: 7});
  expect(screen.getByText(/^\+240 · Only 7 days left/)).toBeVisible();

  await phone.tap('Review');
  expect(await screen.findByText('Only 7 days left')).toBeVisible();
});

test.each([
  ['a product that is not on the order', barcodes.stout, 'Stout: 1 refused (Wrong goods)'],
  ['an unknown code', barcodes.unknown, `Unknown code ${barcodes.unknown}: 1 refused`],
])('%s is turned away with one tap, and is on the note', async (_, code, line) => {
  const {phone} = await countingLager(24);
  await phone.scan(code);

  await tapEach(phone, 'Turn away', 'Review');

  expect(await postAndShare(phone)).toContain(line);
});
