import {screen} from '@testing-library/react-native';
import {newCompany} from '../support/company';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

test.each([
  ['Supplier', 'PurchaseOrderForm', 'New supplier'],
  ['Warehouse', 'PurchaseOrderForm', 'New warehouse'],
  ['Van', 'VanLoadForm', 'New van'],
])('a %s that is made from a form comes back chosen', async (field, form, create) => {
  const phone = await openPhone((await newCompany()).manager);
  await phone.open(form);
  await phone.tap(field);

  await phone.tap(create);
  await phone.type('Name', 'Riverside');
  await phone.tap('Save');

  expect(
    await screen.findByRole('button', {name: field, value: {text: 'Riverside'}}),
  ).toBeVisible();
});

test('a return to a supplier offers only what is in stock', async () => {
  const {dock, keeper, lager} = await newDock();
  await dock.stocks(lager, 20);
  const phone = await openPhone(keeper);
  await phone.open('PurchaseReturnForm');

  await phone.tap('Add a product');

  await phone.sees('Lager');
  expect(screen.queryByText('Stout')).toBeNull();
});
