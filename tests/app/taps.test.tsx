import {screen, waitFor} from '@testing-library/react-native';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

/** How many taps a job takes. A filled field is one. */
async function tapsOf(phone, job) {
  const touches = [jest.spyOn(phone, 'tap'), jest.spyOn(phone, 'type')];
  await job();
  return touches.reduce((sum, touch) => sum + touch.mock.calls.length, 0);
}

test('a complete truck takes 4 taps from Home', async () => {
  const {dock, keeper, lager} = await newDock();
  await dock.orders({[lager]: 48});
  const phone = await openPhone(keeper);

  const taps = await tapsOf(phone, async () => {
    await phone.tap('Harbour Brewing');
    await phone.tap('Everything arrived');
    await phone.tap('Review');
    await phone.tap('Post 2 cases to stock');
  });

  expect(await screen.findByText('Order is complete')).toBeVisible();
  expect(taps).toBe(4);
});

test('a 4-line purchase order is shared in 7 taps from Home', async () => {
  const {keeper, manager, supplier: supplierId} = await newDock();
  await manager.send('supplier', {name: 'Vale Cider'});
  for (const name of ['IPA', 'Pilsner', 'Porter', 'Wheat']) {
    const product = {name, itemNumber: name, unit: 'bottle', priceCents: 200, caseSize: 24};
    await manager.send('product', {...product, supplierId, lowStockQty: 48});
  }
  const phone = await openPhone(keeper);

  const taps = await tapsOf(phone, async () => {
    for (const control of [
      'Arrivals',
      'New order',
      /^Supplier/,
      'Harbour Brewing',
      'Add what’s low',
    ])
      await phone.tap(control);
    await phone.sees('4 lines');
    await phone.tap('Save order');
    await phone.sees(/^PO-0001/);
    await phone.tap('Share');
  });

  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(taps).toBe(7);
});
