import {screen} from '@testing-library/react-native';
import {tapEach} from '../../support/arrival';
import {openHeadlessPhone} from '../../support/headlessPhone';
import {openPhone} from '../../support/phone';
import {updatedInACellar, upgradedFrom} from '../../support/release';

async function openCountFrom10(isWanted) {
  const {keeper, storage, ids} = await upgradedFrom('1.0');
  const {truck} = Object.entries(storage.keeper)
    .filter(([key]) => /\/draft\/arrival\/[^#]+$/.test(key))
    .map(([, text]) => JSON.parse(String(text)))
    .find(draft => isWanted(draft, ids));
  const phone = await openPhone(keeper, updatedInACellar(storage.keeper));
  await phone.open('ArrivalCount', truck);
  return phone;
}

test('a 1.0 count of 6 with 2 refused still puts 6 into stock', async () => {
  const phone = await openCountFrom10(draft => draft.strays.length > 0);
  await phone.sees('8 counted');

  await phone.tap('Review');

  expect(await screen.findByLabelText(/^Post 1 case to/)).toBeEnabled();
});

test('a lot that 1.0 counted is posted with no quantity', async () => {
  const phone = await openCountFrom10(
    ({truck}, ids) => truck.purchaseOrderId === ids.orderBeingCounted,
  );

  await tapEach(phone, 'Review', /^Post 2 cases/);

  await phone.sees('Saved on this phone');
  const lots = phone.outbox().flatMap(({payload}) => payload.lines?.[0]?.lots ?? []);
  expect(lots).toContainEqual({lot: 'L4', bestBefore: expect.any(String)});
});

test('reversing the receipt that closed an order in 1.0 opens the order again', async () => {
  const {keeper, storage} = await upgradedFrom('1.0');
  const phone = await openHeadlessPhone(keeper, storage.keeper);
  const orders = Object.values(phone.state().copy.books.purchaseOrders);
  const [closed] = orders.filter(order => order.closingReceiptId);

  await keeper.send('receiptReversal', {receiptId: closed.closingReceiptId, reason: 'Wrong truck'});

  expect(await keeper.record('purchaseOrders', closed.id)).toMatchObject({closedAt: null});
});
