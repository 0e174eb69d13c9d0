import {screen} from '@testing-library/react-native';
import {postAndShare, tapEach} from '../support/arrival';
import {newCompany} from '../support/company';
import {newCrateTrade} from '../support/crates';
import {openPhone} from '../support/phone';

async function atReceipt(exchange = {}) {
  const company = await newCrateTrade();
  const id = await company.yard.receives(200, exchange);
  const phone = await openPhone(company.keeper);
  await phone.open('Receipt', {id});
  return {...company, phone};
}

test('a complete truck books its crates within its 4 taps', async () => {
  const {keeper, dock, yard, pils, brewery} = await newCrateTrade();
  await dock.orders({[pils]: 200}, {supplierId: brewery});
  const phone = await openPhone(keeper);

  await tapEach(phone, 'Hill Brewery', 'Everything arrived', 'Review', /^Post 10 cases/);

  await phone.sees(/^GR-\d+ posted/);
  expect(await yard.owed()).toEqual({bottles: 200, crates: 10});
});

test('the goods-received note has the packaging that came in, and what was handed back', async () => {
  const {keeper, dock, pils, brewery: supplierId, warehouse: warehouseId} = await newCrateTrade();
  const purchaseOrderId = await dock.orders({[pils]: 200}, {supplierId});
  const phone = await openPhone(keeper);
  await phone.open('ArrivalCount', {purchaseOrderId, supplierId, warehouseId});
  await tapEach(phone, 'Everything arrived', 'Review');

  await phone.tap('Add pallets or other packaging');
  await phone.type('Packaging that came in: Pallet', '1');
  await phone.tap('Hand back empties');
  await phone.type('Handed back: Crate of 20', '8');

  const note = await postAndShare(phone);
  expect(note).toContain('Packaging that came in\n200 × Bottle\n10 × Crate of 20\n1 × Pallet');
  expect(note).toContain('Handed back\n8 × Crate of 20');
});

test('a hand-back that was forgotten is added to its receipt', async () => {
  const {phone, yard} = await atReceipt();
  await tapEach(phone, 'More actions', 'Correct the packaging', 'Hand back empties');

  await phone.type('Handed back: Crate of 20', '8');
  await phone.type('Reason', 'Forgot them');
  await phone.tap('Post the correction');

  await phone.sees('Packaging corrected');
  await phone.hasSentAll();
  expect(await yard.owed()).toEqual({bottles: 200, crates: 2});
});

test('a supplier’s page shows what we owe, in pieces and deposit', async () => {
  const {phone, brewery} = await atReceipt();

  await phone.open('Supplier', {id: brewery});

  await phone.sees('200 pieces');
  expect(screen.getByText('$31.00')).toBeVisible();
});

test('a count of empties shows its difference offline', async () => {
  const {keeper, yard, warehouse: warehouseId} = await newCrateTrade();
  await yard.unloads({bottles: 100, crates: 8});
  const phone = await openPhone(keeper);
  await phone.goOffline();
  await phone.open('EmptiesCountForm', {initial: {warehouseId}});

  await phone.type('Crate of 20', '6');
  await phone.tap('Post the count');

  await phone.sees('6 against 8 in the books');
  expect(screen.queryByText('Bottle')).toBeNull();
});

test.each(['manager', 'keeper', 'driver'])(
  'a %s sees nothing of packaging or caps while the company has none',
  async role => {
    const company = await newCompany();
    const van = {name: 'Van 1', type: 'van', driverId: company.driver.userId} as const;
    await company.manager.send('warehouse', van);
    await openPhone(company[role]);

    const withDrawer = {includeHiddenElements: true};
    await screen.findByText('Settings', withDrawer);

    const found = screen.queryAllByText(/empties|packaging|\bcaps\b|recover/i, withDrawer);
    expect(found.map(text => text.props.children)).toEqual(
      role === 'manager' ? ['Packaging and caps'] : [],
    );
  },
);
