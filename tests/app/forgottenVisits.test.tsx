import {DAY_MS} from '@draybook/domain';
import {screen} from '@testing-library/react-native';
import {openPhone} from '../support/phone';
import {checkInAt} from '../support/stores';
import {newTrade} from '../support/trade';

async function sinceYesterday() {
  const company = await newTrade();
  const createdAt = new Date(Date.now() - DAY_MS).toISOString();
  return {...company, id: await company.rep.send('visit', checkInAt(company.store), {createdAt})};
}

test("a forgotten visit takes none of today's work", async () => {
  const {trade, rep, id} = await sinceYesterday();
  await trade.orders(1);
  const phone = await openPhone(rep);

  await phone.open('Visit', {id});

  await phone.sees('No check-out');
  expect(screen.queryByText(/SO-0001/)).toBeNull();
});

test("today's check-in sends the forgotten visit's note", async () => {
  const {rep, store, id} = await sinceYesterday();
  const phone = await openPhone(rep);
  await phone.open('Visit', {id});
  await phone.type('Notes', 'Wants a fridge');

  await phone.open('Customer', {id: store});
  await phone.tap('Check in');
  await phone.sees('Check out');

  await phone.hasSentAll();
  const {rows} = await rep.call('GET', '/history/visits');
  expect(rows).toMatchObject([{checkOutAt: null}, {id, note: 'Wants a fridge'}]);
});
