import {addDays, dayOf} from '@draybook/domain';
import {expect, test} from 'vitest';
import {newTrade} from '../../../tests/support/trade';

const inDays = days => addDays(dayOf(new Date(), 'UTC'), days);

test("an order's delivery day reaches the keeper", async () => {
  const {trade, keeper} = await newTrade();
  const deliverOn = inDays(3);

  const id = await trade.orders(1, {deliverOn});

  expect((await keeper.books()).orders[id].deliverOn).toBe(deliverOn);
});

test('a delivery day before the order is refused', async () => {
  const {trade} = await newTrade();

  const answer = await trade.triesToOrder(1, {deliverOn: inDays(-1)});

  expect(answer.body.code).toBe('deliveryDayPast');
});

test('an order that syncs after its delivery day is still taken', async () => {
  const {trade, rep} = await newTrade();
  const order = trade.orderPayload(1, {deliverOn: inDays(-1)});

  const answer = await rep.attempt('order', order, {createdAt: `${inDays(-2)}T12:00:00Z`});

  expect(answer.status).toBe(200);
});
