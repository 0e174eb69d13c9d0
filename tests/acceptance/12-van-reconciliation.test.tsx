import {screen} from '@testing-library/react-native';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

test('a van day that doesn’t balance flags the product with its difference', async () => {
  const {trade, manager, lager} = await newTrade();
  await trade.loadsVan(50);
  await trade.sellsFromVan(30);
  const unload = await trade.requestsLoad(17, {direction: 'unload'});
  await trade.approves(unload, {lines: [{productId: lager, qty: 15}], rest: 'missing'});
  const phone = await openPhone(manager);

  await phone.tap('Reports');
  await phone.tap('Van reconciliation');
  await phone.tap('Van 1');

  await phone.sees('Off by 5');
  expect(screen.getByRole('button', {name: /Off by 5/})).toHaveTextContent(
    /Lager.*2 missing · 3 stayed on the van/,
  );
});
