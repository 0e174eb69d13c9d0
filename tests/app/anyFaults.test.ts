import {DAY_MS, sumOf} from '@draybook/domain';
import fc from 'fast-check';
import {openHeadlessPhone, withClockOff} from '../support/headlessPhone';
import {newTrade} from '../support/trade';

/** For a long run: `OPERATIONS=10000 npm run test:app -- anyFaults --selectProjects android`. */
const operations = Number(process.env.OPERATIONS ?? 200);
const STEPS_PER_RUN = 100;

const faults = {
  loseRequest: ({phone}) => phone.line.faults.push({path: '/outbox', fault: 'loseRequest'}),
  loseReply: ({phone}) => phone.line.faults.push({path: '/outbox', fault: 'loseReply'}),
  losePull: ({phone}) => phone.line.faults.push({path: '/sync', fault: 'loseReply'}),
  loseNewToken: ({phone}) => phone.line.faults.push({path: '/oauth', fault: 'loseReply'}),
  fillDisk: ({phone}, size) => (phone.disk.isFull = size % 3 > 0),
  breakDisk: ({phone}, size) => (phone.disk.writes = size % 3),
  async killMidSync({phone}, size) {
    phone.disk.writes = size % 3;
    await phone.sync();
    await phone.restart();
  },
  failRead: ({phone}, size) => phone.restart({reads: size}).catch(() => phone.restart()),
  async expireToken({phone, client}) {
    await phone.tokenStore.save(
      await client.call('POST', `/dev/people/${client.userId}/expired-token`),
    );
    await phone.restart();
  },
};

const step = fc.record({
  who: fc.nat(2),
  kind: fc.oneof(
    fc.constantFrom('work', 'work', 'workOnWrongClock'),
    fc.constantFrom('work', 'sync'),
    fc.constantFrom(...Object.keys(faults)),
  ),
  size: fc.integer({min: 1, max: 12}),
});

/** A keeper receives, while a rep sells and a manager returns the same scarce goods. */
async function play(steps) {
  const company = await newTrade({inStock: 20, creditLimitCents: 10_000_000});
  const {
    keeper,
    rep,
    manager,
    supplier: supplierId,
    warehouse: warehouseId,
    lager: productId,
  } = company;
  const jobs = [
    [
      keeper,
      'receipt',
      qty => ({supplierId, warehouseId, lines: [{productId, qty, confirmedExcess: qty}]}),
    ],
    [rep, 'order', company.trade.orderPayload],
    [
      manager,
      'purchaseReturn',
      qty => ({
        supplierId,
        warehouseId,
        receiptId: null,
        settlement: 'credit',
        lines: [{productId, qty, reason: 'broken'}],
      }),
    ],
  ];
  const people = [];
  for (const [client, entity, payloadOf] of jobs)
    people.push({client, entity, payloadOf, phone: await openHeadlessPhone(client)});

  const saved = [];
  for (const {who, kind, size} of steps) {
    const {phone, entity, payloadOf} = people[who];
    const work = () =>
      phone.saves(entity, payloadOf(size)).then(
        id => saved.push(id),
        () => {},
      );
    if (kind === 'work') await work();
    else if (kind === 'workOnWrongClock')
      await withClockOff((size - 6) * 100 * DAY_MS, () => work().then(phone.sync));
    else if (kind === 'sync') await phone.sync();
    else await faults[kind](people[who], size);
  }

  for (const {phone} of people) {
    phone.line.faults.length = 0;
    await phone.restart();
    await phone.sync();
  }
  for (const {phone} of people) await phone.sync();
  return {...company, people, saved};
}

test(
  'after any mix of work and faults on three phones, nothing is lost or counted twice',
  () => {
    const mixes = fc.array(step, {minLength: STEPS_PER_RUN, maxLength: STEPS_PER_RUN});
    const holds = fc.asyncProperty(mixes, async steps => {
      const {people, saved, manager, lager, ledgerOf, stockOf} = await play(steps);
      const ledger = await ledgerOf(lager);
      const moved = ledger.slice(0, -1).map(entry => entry.documentId);
      const applied = [...moved, ...Object.keys((await manager.books()).orders)];
      const refused = people.flatMap(({phone}) => phone.setAside().map(item => item.payload.id));

      expect([...applied, ...refused].sort()).toEqual(saved.sort());
      expect(await stockOf(lager)).toBe(sumOf(ledger, entry => entry.qty));
      for (const {phone, client} of people) expect(phone.books()).toEqual(await client.books());
    });
    return fc.assert(holds, {seed: 1, numRuns: operations / STEPS_PER_RUN, endOnFailure: true});
  },
  operations * 1_000,
);
