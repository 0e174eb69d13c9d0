import {addDays, dayOf} from '@draybook/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {newCompany} from '../support/company';
import {newDock} from '../support/dock';
import {daysAgo, newLedger} from '../support/money';
import {openPhone} from '../support/phone';
import {withStores} from '../support/stores';

test("archiving a category's last product shows the other products", async () => {
  const {manager, stout} = await newCompany();
  await manager.send('product', {id: stout, category: 'Dark'});
  const phone = await openPhone(manager);
  await phone.open('Products');
  await phone.tap('Dark');

  await manager.send('product', {id: stout, archived: true});
  await phone.tap('Sync now');

  expect(await screen.findByText('Lager')).toBeVisible();
});

test('a searched report shares only the rows that it shows', async () => {
  const {manager, stores} = await withStores(
    'Kiosk',
    ...[1, 2, 3, 4, 5, 6, 7].map(each => `Bar ${each}`),
  );
  for (const customerId of stores)
    await manager.send('adjustment', {customerId, amountCents: 100, reason: 'Opening'});
  const phone = await openPhone(manager);
  await phone.open('ReceivablesReport');
  await phone.type('Search by name', 'kiosk');
  await waitFor(() => expect(screen.queryAllByText(/^Bar \d/)).toHaveLength(0));

  await phone.tap('Share as CSV');

  expect(phone.shared[0].content.split('\r\n').slice(1)).toEqual([
    expect.stringContaining('Kiosk'),
  ]);
});

test('the shared overview has the fill rate', async () => {
  const {dock, manager, keeper, lager} = await newDock();
  const purchaseOrderId = await dock.orders({[lager]: 40});
  await keeper.send('receipt', {purchaseOrderId, lines: [{productId: lager, qty: 30}]});
  await dock.closes(purchaseOrderId);
  const phone = await openPhone(manager);
  await phone.tap('Reports');

  await phone.tap('Share as CSV');

  expect(phone.shared[0].content).toContain('Fill rate (%),75');
});

test('shared sales have the change that the screen shows, which leaves today out', async () => {
  const {money, manager} = await newLedger();
  await money.delivered(10, daysAgo(8));
  await money.delivered(30, daysAgo(7));
  await money.delivered(15, daysAgo(1));
  const phone = await openPhone(manager);
  await phone.tap('Reports');
  await phone.sees('Up 50%');

  await phone.tap('Share as CSV');

  expect(phone.shared[0].content).toContain('Change over whole days (%),50');
});

test('a report takes no day that is yet to come', async () => {
  const phone = await openPhone((await newCompany()).manager);
  for (const control of ['Reports', 'Pick dates', /^Last day/]) await phone.tap(control);

  await phone.type('Day (YYYY-MM-DD)', addDays(dayOf(new Date(), 'UTC'), 2));
  await phone.tap('OK');

  expect(screen.getByRole('button', {name: 'Show these days'})).toBeDisabled();
});
