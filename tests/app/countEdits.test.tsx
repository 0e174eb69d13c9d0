import {act, fireEvent, screen} from '@testing-library/react-native';
import {countingLager, tapEach} from '../support/arrival';
import {barcodes} from '../support/company';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

async function countingShelfOf120() {
  const {dock, keeper, lager, warehouse} = await newDock();
  await dock.stocks(lager, 120);
  const phone = await openPhone(keeper);
  await phone.open('StockCounting', {warehouseId: warehouse});
  return phone;
}

const withStoutOnAnotherOrder = ({dock, stout}) => dock.orders({[stout]: 6});
const withAleInKegs = ({manager}) =>
  manager.send('product', {name: 'Ale', barcode: 'ALE', unit: 'keg', priceCents: 1});

test('plus, minus and closing leave a line uncounted', async () => {
  const phone = await countingShelfOf120();

  await tapEach(phone, 'Lager', 'More: Loose units', 'Less: Loose units', 'Close the sheet');

  expect(screen.getByText('5 cases to count')).toBeVisible();
});

test('a line that was saved at 0 can be taken out of the count', async () => {
  const phone = await countingShelfOf120();
  await tapEach(phone, 'Lager', 'Save line');

  await tapEach(phone, 'Lager', 'Take out of the count');

  expect(screen.getByText('5 cases to count')).toBeVisible();
});

test('"Everything arrived" asks before it replaces a count', async () => {
  const {phone} = await countingLager(48);
  await phone.scan(barcodes.lagerCase);

  await tapEach(phone, 'More actions', 'Everything arrived', 'Keep my count');

  expect(screen.getByText('24 counted')).toBeVisible();
});

test('a double tap on Review does not post', async () => {
  const {phone} = await countingLager(24);
  await phone.goOffline();
  await phone.tap('Everything arrived');
  const tapAt = async (label, timestamp) => {
    const button = await screen.findByLabelText(label);
    await act(async () =>
      fireEvent.press(button, {nativeEvent: {pageX: 330, pageY: 800, timestamp}}),
    );
  };

  await tapAt('Review', 1_000);
  await tapAt('Post 1 case to stock', 1_200);

  expect(phone.outbox()).toEqual([]);
});

test('"Count started" goes when every scan is undone', async () => {
  const {phone} = await countingLager(48);
  await phone.scan(barcodes.lagerCase);

  await tapEach(phone, 'Undo', 'Back');

  await phone.sees('1 line');
  expect(screen.queryByText('Count started')).toBeNull();
});

test('Match offers every product, the order’s first', async () => {
  const {phone} = await countingLager(48, withAleInKegs);
  await phone.scan(barcodes.unknown);

  await tapEach(phone, 'Match', 'Choose');

  await phone.sees('Ale');
  const names = screen.getAllByText(/^(Ale|Lager|Stout)$/).map(text => text.props.children);
  expect(names.join()).toContain('Lager,Ale,Stout');
});

test('a code that is matched to a keg counts one keg', async () => {
  const {phone} = await countingLager(48, withAleInKegs);
  await phone.scan(barcodes.unknown);

  await tapEach(phone, 'Match', 'Choose', 'Ale', 'Count it', 'Add');

  expect(await screen.findByText('1 counted')).toBeVisible();
});

test('a count of kegs and bottles gives its lines in place of a sum', async () => {
  const {phone} = await countingLager(48, withAleInKegs);
  for (const code of [barcodes.lagerCase, 'ALE']) await phone.scan(code);

  await phone.tap('Add');

  expect(await screen.findByText('2 of 2 lines')).toBeVisible();
});

test('a bottle of the supplier’s other order is counted there', async () => {
  const {phone} = await countingLager(48, withStoutOnAnotherOrder);
  for (const code of [barcodes.lagerCase, barcodes.stout]) await phone.scan(code);
  await phone.sees('Due on PO-0002');

  await phone.tap('Count it there');

  await phone.sees('Counted on PO-0002');
  await tapEach(phone, 'Back', /^PO-0002/);
  expect(await screen.findByText('5 to go')).toBeVisible();
});

test('a count with no order gives way to the order that awaits its first scan', async () => {
  const company = await newDock();
  await withStoutOnAnotherOrder(company);
  const phone = await openPhone(company.keeper);
  await phone.open('NoOrder');
  await phone.tap('Start counting');
  await phone.scan(barcodes.stout);

  await phone.tap('Count it there');

  expect(await screen.findByRole('heading', {name: 'PO-0001'})).toBeVisible();
  expect(screen.getByText('5 to go')).toBeVisible();
});
