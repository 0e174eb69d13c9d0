import {screen} from '@testing-library/react-native';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

test('24 recovered crates change the store’s packaging credit only once they are confirmed', async () => {
  const {trade, rep, manager, crate} = await newTrade();
  await trade.delivers(30);

  const repsPhone = await openPhone(rep);
  await repsPhone.open('RecoveryForm');
  await repsPhone.tap('Customer');
  await repsPhone.tap('Corner Pantry');
  await repsPhone.type('Crate', '24');
  await repsPhone.tap('Record');
  await repsPhone.sees('Recorded');
  await repsPhone.hasSentAll();
  expect((await trade.account()).packaging).toEqual({[crate]: 30});

  screen.unmount();
  const managersPhone = await openPhone(manager);
  await managersPhone.tap('Approvals');
  await managersPhone.tap('24 pieces');
  await managersPhone.tap('Confirm');
  await managersPhone.sees('Nothing to approve');
  expect((await trade.account()).packaging).toEqual({[crate]: 6});
});
