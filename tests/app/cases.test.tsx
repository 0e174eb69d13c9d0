import {screen} from '@testing-library/react-native';
import {sellingCases, sellingToBars} from '../support/cases';
import {startOrder} from '../support/ordering';
import {openPhone} from '../support/phone';

test('"+" adds a case at the case price', async () => {
  const {rep, store} = await sellingCases();
  const phone = await openPhone(rep);
  await startOrder(phone, store, 9 * 24);

  await phone.tap('More: Lager, Cases of 24');
  await phone.tap('Submit order');

  expect(await screen.findByText('10 cases × $10.99')).toBeVisible();
  expect(screen.getAllByText('$109.90')).not.toEqual([]);
});

test('an order uses the store’s price list without signal', async () => {
  const {rep, store} = await sellingToBars();
  const phone = await openPhone(rep);
  await phone.goOffline();

  await startOrder(phone, store, 25);
  await phone.tap('Submit order');
  await phone.sees('1 case × $9.99 + 1 bottle × $0.45');
  await phone.goOnline();

  await phone.hasSentAll();
  expect(Object.values((await rep.books()).orders)).toMatchObject([{totalCents: 1044}]);
});

test.each([
  ['Count 20', 20],
  ['Keep 24', 24],
])('a new case size asks about the case barcode, and "%s" is saved', async (answer, units) => {
  const {manager, lager} = await sellingCases();
  const phone = await openPhone(manager);
  await phone.open('ProductForm', {initial: {id: lager}});

  await phone.type('Units per case', '20');
  await phone.tap('Save');
  await phone.tap(answer);

  await phone.sees('Saved');
  await phone.hasSentAll();
  expect(await manager.record('products', lager)).toMatchObject({
    caseSize: 20,
    caseBarcodes: [{units}],
  });
});

test('a manager makes a first price list from a product’s page, and gives it a price', async () => {
  const {manager, lager} = await sellingCases();
  const phone = await openPhone(manager);
  await phone.open('Product', {id: lager});

  await phone.tap('More actions');
  await phone.tap('New price list');
  await phone.type('Name', 'Bars');
  await phone.tap('Save');
  await phone.tap(/^Standard: \$10.99/);
  await phone.type('Case price', '9.99');
  await phone.tap('Save');

  expect(await screen.findByText(/^\$9.99 a case · \$0.50 each\sStandard/)).toBeVisible();
});
