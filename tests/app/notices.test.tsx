import {screen, within} from '@testing-library/react-native';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

/** The manager's phone shows Approvals, after a van sale of $80 against a limit of $50. */
async function afterSaleOverTheLimit() {
  const {trade, manager} = await newTrade({creditLimitCents: 5_000});
  await trade.loadsVan(48);
  await trade.sellsFromVan(40, {handedOver: true});
  const phone = await openPhone(manager);
  await phone.tap('Approvals');
  return phone;
}

const badge = () => within(screen.getByRole('tab', {name: 'Approvals'})).queryByText('1');

test('a notice gives the figures of the rule, and leads to its record', async () => {
  const phone = await afterSaleOverTheLimit();
  await phone.sees('$30.00 over the credit limit');

  await phone.tap('Goods left despite a rule');

  expect(await phone.sees(/SO-0001/)).not.toHaveLength(0);
});

test('a notice counts in the badge until it is marked as seen, also without signal', async () => {
  const phone = await afterSaleOverTheLimit();
  await phone.goOffline();
  expect(badge()).toBeVisible();

  await phone.tap('Mark as seen');

  await phone.sees('Nothing to approve');
  expect(badge()).toBeNull();
});
