import type {TypeCount} from '@draybook/domain';
import type {Demo} from './Demo';

/** The yard and the brewery's statement a month ago, a truck that took empties, and a count since. */
export async function seedEmpties(demo: Demo): Promise<void> {
  const {manager, keeper} = demo.staff;
  const [warehouseId, supplierId] = [demo.idOf('Main warehouse'), demo.idOf('Harbour Brewing')];
  const pieces = (byName: Record<string, number>): TypeCount[] =>
    Object.entries(byName).map(([name, qty]) => ({typeId: demo.idOf(name), qty}));

  demo.goBack(30, 6);
  const pallet = {name: 'Pallet', depositCents: 1_200};
  demo.remember(pallet.name, await manager.send('packagingType', pallet));
  await keeper.send('emptiesCount', {
    warehouseId,
    note: 'Opening count',
    lines: pieces({'Glass bottle': 1_440, Crate: 60, Keg: 9, Pallet: 6, 'Prize cap': 320}),
  });
  await manager.send('supplierStatement', {
    supplierId,
    note: 'Pallets agreed by phone',
    lines: pieces({Pallet: 6}),
  });

  demo.goBack(2, 9);
  await keeper.send('receipt', {
    supplierId,
    warehouseId,
    deliveryNote: 'DN-88190',
    lines: [{productId: demo.idOf('Harbour Lager 330 ml'), qty: 480, confirmedExcess: 480}],
    packaging: pieces({Pallet: 1}),
    handedBack: pieces({'Glass bottle': 960, Crate: 40, Keg: 6, Pallet: 2}),
  });

  demo.goBack(1, 18);
  await keeper.send('emptiesCount', {
    warehouseId,
    note: 'One pallet was broken',
    lines: pieces({Keg: 3, Pallet: 4}),
  });
}
