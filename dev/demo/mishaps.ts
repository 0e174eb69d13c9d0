import type {Demo} from './Demo';
import {dispatch, getSigned, takeOrder} from './selling';

/** One order is picked short, and another is cancelled on the road. */
export async function upsetTwoOrders(demo: Demo): Promise<void> {
  const {keeper, driver} = demo.staff;
  const orderId = await takeOrder(demo, 'Summit Bottle Shop', 9);
  const {lines: ordered} = await keeper.record('orders', orderId);
  const lines = ordered.map((line, index) => ({...line, qty: line.qty - (index === 0 ? 4 : 0)}));
  await keeper.send('dispatch', {orderId, driverId: driver.userId, lines});
  await getSigned(demo, orderId);

  const calledOff = await takeOrder(demo, 'Summit Bottle Shop', 3);
  await dispatch(demo, calledOff);
  await keeper.send('orderCancel', {orderId: calledOff, reason: 'Ordered twice'});
}

export async function breakSome(demo: Demo): Promise<void> {
  await demo.staff.keeper.send('damageNote', {
    warehouseId: demo.idOf('Main warehouse'),
    action: 'markDamaged',
    reason: 'A case fell off the forklift',
    lines: [{productId: demo.idOf('Alder Still 500 ml'), qty: 5}],
  });
}
