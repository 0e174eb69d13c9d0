import {totalsOf} from '@draybook/domain';
import {upgradedFrom} from '../../support/release';

test("1.0's orders come to what they came to", async () => {
  const {manager} = await upgradedFrom('1.0');

  const {rows} = await manager.call('GET', '/history/orders');

  expect(rows).not.toEqual([]);
  expect(rows).toMatchObject(rows.map(order => totalsOf(order.lines)));
});
