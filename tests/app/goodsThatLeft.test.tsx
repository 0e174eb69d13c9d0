import {screen} from '@testing-library/react-native';
import {openHeadlessPhone} from '../support/headlessPhone';
import {openPhone} from '../support/phone';
import {updatedInACellar} from '../support/release';
import {newTrade} from '../support/trade';

test('a transfer that has left and is refused for stock leads to a count of its warehouse', async () => {
  const {manager, keeper, warehouse: fromId, lager: productId} = await newTrade({inStock: 30});
  const toId = await manager.send('warehouse', {name: 'East depot', type: 'fixed'});
  const transfer = {fromId, toId, lines: [{productId, qty: 24}], handedOver: true};
  const before = await openHeadlessPhone(keeper);
  await before.saves('transfer', transfer);
  await manager.send('transfer', transfer);
  await before.sync();
  const phone = await openPhone(keeper, updatedInACellar(Object.fromEntries(before.entries)));
  await phone.open('Outbox');

  await phone.tap('Count the warehouse');

  expect(await screen.findByText('/ 6')).toBeVisible();
});
