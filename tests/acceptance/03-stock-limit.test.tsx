import {screen} from '@testing-library/react-native';
import {startOrder} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

test('with stock of 10, an order for 12 is blocked and shows a shortfall of 2', async () => {
  const {rep, store} = await newTrade({inStock: 10});
  const phone = await openPhone(rep);

  await startOrder(phone, store, 12);

  expect(await screen.findByText('2 short')).toBeVisible();
  expect(screen.getByLabelText('Submit order')).toBeDisabled();
});
