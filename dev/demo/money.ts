import type {Demo} from './Demo';

/** The keeper counts what someone holds at the end of their day. */
export async function handIn(demo: Demo, role: 'rep' | 'driver', missingCents = 0): Promise<void> {
  const holderId = demo.staff[role].userId;
  const {status, body} = await demo.staff.keeper.request('GET', `/records/cashBags/${holderId}`);
  const amountCents = status === 200 ? Number(body.heldCents) - missingCents : 0;
  if (amountCents > 0) await demo.staff.keeper.send('cashHandIn', {holderId, amountCents});
}

/** Yesterday's mistakes, each put right. */
export async function seedCorrections(demo: Demo): Promise<void> {
  const {manager, rep} = demo.staff;
  const customerId = demo.idOf('Orchard Hotel');
  const place = {customerId, warehouseId: demo.idOf('Main warehouse')};
  const line = {productId: demo.idOf('Harbour Lager 330 ml'), reason: 'unsold'} as const;
  demo.goBack(1, 18);
  const salesReturnId = await rep.send('salesReturn', {...place, lines: [{...line, qty: 60}]});
  demo.wait(10);
  await manager.send('salesReturnVoid', {salesReturnId, reason: 'Six bottles, not sixty'});
  await manager.send('salesReturn', {
    ...place,
    lines: [{...line, qty: 6}],
    replacesId: salesReturnId,
  });
  await manager.send('adjustment', {
    customerId,
    amountCents: 7_110,
    reason: 'A keg was charged at $7.90 instead of $79.00',
  });

  const twice = {
    customerId: demo.idOf('Beach Hut Snacks'),
    amountCents: 4_800,
    method: 'transfer',
  } as const;
  await rep.send('payment', {...twice, orderIds: []});
  demo.wait(10);
  await rep.send('refund', {...twice, reason: 'They paid in cash and by transfer'});
}
