import {screen} from '@testing-library/react-native';
import {startOrder} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

test('owing 900 of 1,000, an order of 200 is blocked until an IOU of 150 is approved', async () => {
  const {trade, rep, store} = await newTrade({creditLimitCents: 100_000});
  await trade.delivers(450);
  const phone = await openPhone(rep);
  await startOrder(phone, store, 100);
  await phone.sees('$100.00 over the credit limit');
  await phone.sees('Owes $900.00 · limit $1,000.00');
  expect(screen.getByLabelText('Submit order')).toBeDisabled();

  await phone.tap('Apply for IOU');
  await phone.type('Amount', '150');
  await phone.type('Reason', 'A festival');
  await phone.tap('Send for approval');
  await phone.sees(/An IOU for \$150.00 awaits approval/);
  await phone.hasSentAll();
  await trade.approves(Object.keys((await rep.books()).ious)[0]);
  await phone.tap('Check for the decision');
  await phone.sees('Open IOUs');
  await phone.tap('Submit order');

  expect(await screen.findByText('SO-0002')).toBeVisible();
});
