import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

test('a report’s CSV is in the company’s currency, with its own decimals', async () => {
  const {trade, manager} = await newTrade({currency: 'OMR'});
  await trade.delivers(7);
  const phone = await openPhone(manager);
  await phone.open('SalesReport');
  await phone.tap('By customer');
  await phone.sees('Corner Pantry');

  await phone.tap('Share as CSV');

  await phone.sees('OMR 1.400');
  expect(phone.shared[0].content).toContain('Corner Pantry,1,1.4,0');
});
