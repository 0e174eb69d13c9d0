import {screen, waitFor, within} from '@testing-library/react-native';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

/** The manager's phone shows a new store that asks for a limit of $1,000. */
async function lookingAtNewStore() {
  const company = await newTrade();
  const fields = {...company.trade.storeFields, name: 'Bridge Deli'};
  const id = await company.rep.send('customer', fields);
  const phone = await openPhone(company.manager);
  await phone.tap('Approvals');
  await phone.tap('Bridge Deli');
  return {...company, phone, deli: {...fields, id}};
}

test('the badge of a keeper counts van loads only', async () => {
  const {trade, rep, keeper} = await newTrade();
  await rep.send('customer', {...trade.storeFields, name: 'Bridge Deli'});
  await trade.requestsLoad(50);

  await openPhone(keeper);

  expect(within(screen.getByRole('tab', {name: 'Approvals'})).getByText('1')).toBeVisible();
});

test('the inbox puts the oldest first, whatever its kind', async () => {
  const {trade, rep, manager} = await newTrade();
  await trade.requestsLoad(50);
  await rep.send('customer', {...trade.storeFields, name: 'Bridge Deli'});
  await trade.appliesForIou(15_000);
  const phone = await openPhone(manager);

  await phone.tap('Approvals');

  const subjects = await phone.sees(/^(Van 1|Bridge Deli|Corner Pantry)$/);
  expect(subjects.map(text => text.props.children)).toEqual([
    'Van 1',
    'Bridge Deli',
    'Corner Pantry',
  ]);
});

test('a store gets the limit on the manager’s screen, though the rep has raised it since', async () => {
  const {phone, rep, deli} = await lookingAtNewStore();
  await rep.send('customer', {...deli, creditLimitCents: 900_000});

  await phone.tap('Approve');

  await phone.sees('Nothing to approve');
  expect(await rep.record('customers', deli.id)).toMatchObject({
    status: 'approved',
    creditLimitCents: 100_000,
  });
});

test('a store whose phone number changed unseen is shown again, and not approved', async () => {
  const {phone, rep, deli} = await lookingAtNewStore();
  await rep.send('customer', {...deli, phone: '+1 202 555 0199'});

  await phone.tap('Approve');

  await phone.sees(/^The store’s phone number has just changed/);
  expect(screen.getByText('The phone is now +1 202 555 0199')).toBeVisible();
  expect((await rep.record('customers', deli.id)).status).toBe('pending');
});

test('a manager decides on an IOU from its own screen', async () => {
  const {trade, manager} = await newTrade();
  const id = await trade.appliesForIou(15_000);
  const phone = await openPhone(manager);
  await phone.open('Iou', {id});

  await phone.tap('Approve or reject');
  await phone.tap('Approve');

  expect(await screen.findByText('Paid so far')).toBeVisible();
});

test('the second approver is told who decided first', async () => {
  const {phone, trade, hire, deli} = await lookingAtNewStore();
  const other = await hire('manager');
  const {name} = await other.record('members', other.userId);
  await trade.rejects(deli.id, 'No licence', other);

  await phone.tap('Approve');

  await phone.sees(`${name} has already decided this.`);
  expect(screen.getByText('No licence')).toBeVisible();
});

test('a rejection goes out with its reason', async () => {
  const {phone, rep, deli} = await lookingAtNewStore();

  await phone.tap('Reject');
  await phone.type('Reason', 'No licence');
  await phone.tap('Reject');

  await phone.sees('Nothing to approve');
  expect(await rep.record('customers', deli.id)).toMatchObject({rejectReason: 'No licence'});
});

test('without signal, deciding says that it needs a connection', async () => {
  const {phone} = await lookingAtNewStore();

  await phone.goOffline();

  await waitFor(() => expect(screen.getByLabelText('Approve')).toBeDisabled());
  expect(screen.getByLabelText('Reject')).toBeDisabled();
  expect(screen.getByText(/^Connection needed/)).toBeVisible();
});
