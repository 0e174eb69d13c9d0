import {startOrder} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

test.each([
  ['USD', '1,250.00', '$1,250.00', 125_000],
  ['JPY', '1290', '¥1,290', 1290],
  ['OMR', '0.085', 'OMR 0.085', 85],
])(
  'in %s, a payment typed as %s shows as %s and is saved so',
  async (currency, typed, shown, cents) => {
    const {trade, rep, store} = await newTrade({currency});
    const phone = await openPhone(rep);
    await phone.open('PaymentForm', {initial: {customerId: store}});

    await phone.type('Amount', typed);
    await phone.tap('Confirm payment');

    await phone.sees('Payment receipt');
    await phone.sees(shown);
    await phone.hasSentAll();
    expect(await trade.balance()).toBe(-cents);
  },
);

test('an order with a quantity of 2.5 is held up until that is put right', async () => {
  const {rep, store} = await newTrade();
  const phone = await openPhone(rep);
  await phone.goOffline();
  await startOrder(phone, store, 24 + 2.5);

  await phone.tap('Submit order');
  await phone.sees('Lager, Loose units: Enter a whole number, in digits only.');
  await phone.type('Lager, Loose units', '3');
  await phone.tap('Submit order');

  await phone.sees(/Saved on this phone/);
  expect(phone.outbox()).toMatchObject([{payload: {lines: [{qty: 24 + 3}]}}]);
});
