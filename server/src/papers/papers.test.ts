import {describe, expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';
import {download, pagesOf, paperOf} from '../../../tests/support/downloads';
import {daysAgo, newLedger} from '../../../tests/support/money';
import {newTrade} from '../../../tests/support/trade';
import {uploadsOf} from '../imports/testFiles';

describe('a purchase order', () => {
  test('prices whole cases by the case, and the rest by the unit', async () => {
    const {dock, manager, keeper, lager} = await newDock();
    await manager.send('product', {id: lager, caseSize: 24, caseCostCents: 2_000});

    const paper = await paperOf(keeper, 'purchaseOrders', await dock.orders({[lager]: 51}));

    expect(paper).toContain('2 × 24 + 3 | 51 | $20.00 | $1.00 | $43.00 | Total | $43.00');
  });

  test('says that its total leaves out a line with no cost', async () => {
    const {dock, keeper, lager, stout} = await newDock();

    const paper = await paperOf(
      keeper,
      'purchaseOrders',
      await dock.orders({[lager]: 5, [stout]: 5}),
    );

    expect(paper).toContain('Total | $5.00 | The total leaves out the lines that have no price.');
  });
});

describe('a goods received note', () => {
  test('lists what was short and what was refused', async () => {
    const {dock, keeper, lager} = await newDock();
    const refusal = {qtyRefused: 4, refusedReason: 'broken'};
    const receipt = await dock.receives(await dock.orders({[lager]: 50}), lager, 30, refusal);

    const paper = await paperOf(keeper, 'receipts', receipt);

    expect(paper).toContain('Due | Short | Refused | Reason | Lager | 50 | 16 | 4 | Broken');
  });

  test('says that it was reversed', async () => {
    const {dock, keeper, lager} = await newDock();
    const receipt = await dock.stocks(lager, 30);
    await dock.reverses(receipt);

    expect(await paperOf(keeper, 'receipts', receipt)).toContain('Reversed (RV-0001): Miscounted');
  });
});

describe('a delivery note', () => {
  test('keeps the deposit apart from the total', async () => {
    const {trade, rep} = await newTrade();

    const paper = await paperOf(rep, 'orders', await trade.orders(10));

    expect(paper).toContain('Total | $20.00 | Packaging deposit | $1.00');
  });

  test('has a line to sign on until the store has signed', async () => {
    const {trade, driver} = await newTrade();
    const id = await trade.dispatches(await trade.orders(10));

    const before = await paperOf(driver, 'deliveries', id);
    const after = await paperOf(driver, 'deliveries', await trade.getsSigned(id));

    expect(before).toContain('name and signature');
    expect(after).toMatch(/Signed by Corner Pantry on .*, with the code sent to its phone/);
  });

  test('dates a sign-off by photo when the photo was taken, in the company’s time', async () => {
    const {money, rep} = await newLedger({timeZone: 'Asia/Tokyo'});

    const paper = await paperOf(rep, 'orders', await money.delivered(10, daysAgo(3)));

    expect(paper).toMatch(/Signed by Corner Pantry on .* 9:00 PM, in a photo taken by/);
  });

  test('lists goods that were picked short, and does not charge them', async () => {
    const {trade, keeper, driver, lager} = await newTrade();
    const orderId = await trade.orders(10);
    const lines = [{productId: lager, qty: 7}];
    await keeper.send('dispatch', {orderId, driverId: driver.userId, lines});

    const paper = await paperOf(keeper, 'orders', orderId);

    expect(paper).toMatch(/Total \| \$14\.00.*Not delivered.*Lager \| 3 \| Out of stock/);
  });

  test('is not found by the id of another driver’s delivery', async () => {
    const {trade, hire} = await newTrade();
    const id = await trade.dispatches(await trade.orders(10));

    const answer = await (await hire('driver')).request('GET', `/papers/deliveries/${id}`);

    expect(answer.status).toBe(404);
  });
});

describe('a payment receipt', () => {
  test('names the deliveries that it covers, and what is left', async () => {
    const {trade, rep} = await newTrade();
    await trade.delivers(10);

    const paper = await paperOf(rep, 'payments', await trade.collects(2_500));

    expect(paper).toMatch(
      /Delivery SO-0001 .* \$20\.00 \| On account.* \$5\.00 \| Amount received \| \$25\.00/,
    );
  });

  test('acknowledges nothing once it is void', async () => {
    const {trade, manager} = await newTrade();
    const paymentId = await trade.collects(2_500);
    await manager.send('paymentVoid', {paymentId, reason: 'Wrong store'});

    const paper = await paperOf(manager, 'payments', paymentId);

    expect(paper).toContain('Void: Wrong store');
    expect(paper).not.toContain('Amount received');
  });
});

describe('the template', () => {
  test('prints any name in Latin script', async () => {
    const {trade, manager, store} = await newTrade();
    const name = 'Żółć Nguyễn Şişli Őrség Ħamrun';
    await manager.send('customer', {id: store, name});

    expect(await paperOf(manager, 'payments', await trade.collects(100))).toContain(name);
  });

  test.each([
    ['JPY', '¥1,290'],
    ['OMR', 'OMR 1.290'],
    ['BDT', 'BDT12.90'],
  ])('writes an amount of %s as %s', async (currency, amount) => {
    const {trade, rep} = await newTrade({currency});

    expect(await paperOf(rep, 'payments', await trade.collects(1_290))).toContain(amount);
  });

  test.each([
    ['?language=es', {}],
    ['', {'accept-language': 'es-MX,en;q=0.5'}],
  ])('is in Spanish when asked by %j %j', async (query, headers) => {
    const {trade, rep} = await newTrade();

    const pdf = await download(rep, `/papers/orders/${await trade.orders(10)}${query}`, headers);

    expect(pagesOf(pdf)[0]).toMatch(/Albarán \| SO-0001.*Total \| 20,00 \$/);
  });

  test('carries 200 lines over numbered pages, each with the headings', async () => {
    const {dock, manager} = await newDock();
    const rows = Array.from({length: 200}, (_, n) => `Drink ${n},D-${n},1.00`);
    await uploadsOf('products').importFile(manager, ['Name,Barcode,Price', ...rows].join('\n'));
    const drinks = Object.values((await manager.books()).products).filter(({name}) =>
      /^Drink/.test(name),
    );
    const order = await dock.orders(Object.fromEntries(drinks.map(({id}) => [id, 6])));

    const pages = pagesOf(await download(manager, `/papers/purchaseOrders/${order}`));

    expect(new Set(pages.join().match(/Drink \d+/g)).size).toBe(200);
    expect(pages.map(page => /Product \| Units.*(Page \d+ of \d+)$/.exec(page)?.[1])).toEqual(
      Array.from({length: 9}, (_, n) => `Page ${n + 1} of 9`),
    );
  });
});
