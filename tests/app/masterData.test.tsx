import {screen} from '@testing-library/react-native';
import {newCompany} from '../support/company';
import {openPhone} from '../support/phone';
import {deli, withStores} from '../support/stores';

test('a manager approves their own new store in the form', async () => {
  const {manager} = await withStores();
  const phone = await openPhone(manager);
  await phone.open('CustomerForm');
  await phone.type('Store name', 'Corner Pantry');
  await phone.type('Phone', deli.phone);

  await phone.tap('Approve it now');
  await phone.tap('Save and approve');

  await phone.sees('Check in');
  await phone.hasSentAll();
  expect(Object.values((await manager.books()).customers)).toMatchObject([{status: 'approved'}]);
});

test('a new store that looks like a known one gets a warning', async () => {
  const phone = await openPhone((await withStores('Café Olé')).rep);
  await phone.open('CustomerForm');

  await phone.type('Store name', 'cafe ole');

  await phone.sees(/You already have Café Olé/);
});

test("a store's address opens in the phone's maps", async () => {
  const {rep} = await withStores();
  const id = await rep.send('customer', {...deli, address: '1 Mill St'});
  const phone = await openPhone(rep);
  const openUrl = jest.spyOn(phone.device, 'openUrl');
  await phone.open('Customer', {id});

  await phone.tap('Open in maps');

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('q=1%20Mill%20St'));
});

test('an archived supplier is not offered for an order', async () => {
  const {manager, supplier} = await newCompany();
  await manager.send('supplier', {name: 'Vale Cider'});
  await manager.send('supplier', {id: supplier, archived: true});
  const phone = await openPhone(manager);

  await phone.open('PurchaseOrderForm');
  await phone.tap('Supplier');

  await phone.sees('Vale Cider');
  expect(screen.queryByText('Harbour Brewing')).toBeNull();
});
