import {screen} from '@testing-library/react-native';
import {startOrder} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

test('an order made offline waits in the outbox, which empties on reconnecting', async () => {
  const {rep, store, lager, forSaleOf} = await newTrade({inStock: 10});
  const phone = await openPhone(rep);
  await phone.goOffline();
  await startOrder(phone, store, 4);
  await phone.tap('Submit order');
  await phone.sees('Saved on this phone');
  await phone.tap('Back');
  await phone.open('Outbox');
  await phone.sees('Offline · 1 waiting to send');
  await phone.sees('Queued');

  await phone.goOnline();

  expect(await screen.findByText('Everything is sent')).toBeVisible();
  expect(await forSaleOf(lager)).toBe(6);
});
