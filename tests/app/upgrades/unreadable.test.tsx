import {FORMAT} from '@draybook/domain';
import {screen} from '@testing-library/react-native';
import {newDock} from '../../support/dock';
import {openHeadlessPhone} from '../../support/headlessPhone';
import {openPhone} from '../../support/phone';
import {updatedInACellar} from '../../support/release';

/** The storage of a keeper's phone with one unsent receipt. */
async function withUnsentReceipt() {
  const {dock, keeper, lager, orgId} = await newDock();
  const purchaseOrderId = await dock.orders({[lager]: 50});
  const phone = await openHeadlessPhone(keeper);
  await phone.saves('receipt', {purchaseOrderId, lines: [{productId: lager, qty: 10}]});
  const stored = Object.fromEntries(phone.entries);
  return {
    keeper,
    phone,
    stored,
    storedWith: (key, text) => ({...stored, [`${keeper.userId}/${orgId}/${key}`]: text}),
  };
}

const withFieldRenamed = stored =>
  JSON.parse(JSON.stringify(stored).replace('qty\\":10', 'units\\":10'));

test('an item with a renamed field is shown, and can be shared as it is', async () => {
  const {keeper, stored} = await withUnsentReceipt();
  const phone = await openPhone(keeper, updatedInACellar(withFieldRenamed(stored)));

  await phone.tap('1 saved item can’t be read');
  await phone.tap('Share it');

  expect(phone.shared[0].content).toContain('"units":10');
});

test('an item that cannot be read outlasts a sync and a restart', async () => {
  const {keeper, stored} = await withUnsentReceipt();
  const phone = await openHeadlessPhone(keeper, withFieldRenamed(stored));

  await phone.sync();
  await phone.restart();

  expect(phone.state().unreadable).toHaveLength(1);
});

test('a draft of another shape is set aside', async () => {
  const {keeper, storedWith} = await withUnsentReceipt();

  await openPhone(keeper, updatedInACellar(storedWith('draft/arrival/1', '{"lines":{}}')));

  expect(screen.getByText('1 saved item can’t be read')).toBeVisible();
});

test('a damaged report in the cache is simply not there', async () => {
  const {keeper, storedWith} = await withUnsentReceipt();

  const phone = await openHeadlessPhone(keeper, storedWith('cache/report/vans', '{"answ'));

  expect(phone.state()).toMatchObject({cache: {}, unreadable: []});
});

test('an app does not open what a newer one stored', async () => {
  const {keeper, storedWith} = await withUnsentReceipt();

  const opening = openHeadlessPhone(keeper, storedWith('format', String(FORMAT + 1)));

  await expect(opening).rejects.toThrow('appTooOld');
});

test('with a 1.0 server, nothing is sent and Home says to update it', async () => {
  const {keeper, stored} = await withUnsentReceipt();
  const phone = await openPhone(keeper, updatedInACellar(stored));
  const fault = {status: 200, body: '{"service":"draybook","status":"ready"}'};
  phone.line.faults.push({path: '/health', fault});

  await phone.goOnline();

  await phone.sees(/update the server/);
  expect(phone.line.passed).not.toContain('/outbox');
});

test('an item waits when the server needs a newer app', async () => {
  const {phone} = await withUnsentReceipt();
  phone.line.faults.push({path: '/outbox', fault: {status: 426, body: '{"code":"appTooOld"}'}});

  await phone.sync();

  expect(phone.items()).toMatchObject([{lastError: null}]);
});
