import {screen} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

async function countCaseWithNoOrder() {
  const phone = await openPhone((await newDock()).keeper);
  await phone.open('NoOrder');
  await phone.tap('Start counting');
  await phone.scan(barcodes.lagerCase);
  return phone;
}

async function countCaseOfOrderClosedMeanwhile() {
  const company = await newDock();
  const order = await company.dock.orders({[company.lager]: 48});
  const phone = await openPhone(company.keeper);
  await phone.tap('Harbour Brewing');
  await phone.scan(barcodes.lagerCase);
  await company.dock.closes(order);
  await phone.restart();
  return phone;
}

test('Home leads back to the count of a delivery with no order', async () => {
  const phone = await countCaseWithNoOrder();
  await phone.restart();

  await phone.tap('Harbour Brewing · No order');

  expect(await screen.findByText('24 counted')).toBeVisible();
});

test('Home leads back to a count whose order was closed meanwhile', async () => {
  const phone = await countCaseOfOrderClosedMeanwhile();

  await phone.tap('Harbour Brewing · PO-0001');

  expect(await screen.findByText('24 counted')).toBeVisible();
});

test('a keeper reopens a closed order from the review of its count', async () => {
  const phone = await countCaseOfOrderClosedMeanwhile();
  await phone.tap('Harbour Brewing · PO-0001');
  await phone.tap('Review');

  await phone.tap('Reopen');

  await phone.sees('Keep the order open');
  expect(screen.getByLabelText('Post 1 case to stock')).toBeEnabled();
});

test('the review warns of a scan that was never matched', async () => {
  const phone = await countCaseWithNoOrder();
  await phone.scan(barcodes.unknown);

  await phone.tap('Review');

  expect(await screen.findByText('1 scan isn’t counted')).toBeVisible();
});

test('the note of a delivery with no order does not call its goods an excess', async () => {
  const phone = await countCaseWithNoOrder();
  for (const control of ['Review', /^Accept 1 case/, /^Post 1 case/]) await phone.tap(control);
  await phone.goOffline();

  await phone.tap('Share note');

  expect(phone.shared[0].message).toContain('No differences.');
});
