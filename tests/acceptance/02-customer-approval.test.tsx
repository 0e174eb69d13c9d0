import {screen} from '@testing-library/react-native';
import {newCompany} from '../support/company';
import {openPhone} from '../support/phone';

async function afterARepCreatesACustomer() {
  const {manager, rep} = await newCompany();
  const phone = await openPhone(rep);
  await phone.open('Customers');
  await phone.tap('New customer');
  await phone.type('Store name', 'Bridge Deli');
  await phone.type('Phone', '+1 202 555 0160');
  await phone.tap('Send for approval');
  await phone.sees('Waiting for approval');
  return {phone, manager};
}

test('a new customer shows as pending, and offers no order', async () => {
  await afterARepCreatesACustomer();

  expect(screen.getByText('Pending')).toBeVisible();
  expect(screen.queryByText('Order')).toBeNull();
});

test('once the manager approves the customer, the rep can start an order', async () => {
  const {phone, manager} = await afterARepCreatesACustomer();
  await phone.hasSentAll();
  const [id] = Object.keys((await manager.books()).customers);

  await manager.call('POST', `/approvals/${id}/approve`, {});
  await phone.tap('Back');
  await phone.tap('Sync now');
  await phone.tap('Bridge Deli');
  await phone.tap('Order');

  expect(await screen.findByLabelText('Submit order')).toBeVisible();
});
