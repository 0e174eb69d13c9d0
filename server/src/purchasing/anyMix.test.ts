import {randomUUID} from 'node:crypto';
import {sumOf} from '@draybook/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {newDock} from '../../../tests/support/dock';

const step = fc.record({
  kind: fc.constantFrom('receive', 'receive', 'retry', 'edit', 'reverse', 'credit', 'replace'),
  qty: fc.integer({min: 1, max: 12}),
  confirmedExcess: fc.constantFrom(0, 0, 3),
  pick: fc.nat(),
});

/** Plays the steps on one order, and returns what the server then holds. */
async function play(steps) {
  const {dock, keeper, lager, stockOf, ledgerOf} = await newDock();
  const order = await dock.orders({[lager]: 20});
  const sent = [];
  const confirmed = new Map();

  async function post(payload) {
    const {status} = await keeper.attempt('receipt', payload, {id: payload.id});
    if (status === 200) confirmed.set(payload.id, payload.lines[0].confirmedExcess);
  }

  for (const {kind, qty, confirmedExcess, pick} of steps) {
    const earlier = sent[pick % sent.length];
    if (kind === 'edit') await dock.triesToEdit(order, {[lager]: qty * 2});
    else if (kind === 'receive' || !earlier) {
      sent.push({
        id: randomUUID(),
        purchaseOrderId: order,
        lines: [{productId: lager, qty, confirmedExcess}],
      });
      await post(sent.at(-1));
    } else if (kind === 'retry') await post(earlier);
    else if (kind === 'reverse') await dock.reverses(earlier.id);
    else await dock.returns(earlier.id, lager, qty, kind);
  }

  const {receipts} = await keeper.books();
  const standing = Object.values(receipts).filter(receipt => !receipt.reversalId);
  return {
    line: (await dock.order(order)).lines[0],
    stock: await stockOf(lager),
    ledger: sumOf(await ledgerOf(lager), entry => entry.qty),
    onReceipts: sumOf(standing, ({lines}) => lines[0].qty - lines[0].qtyReturned),
    confirmed: sumOf([...confirmed.values()], excess => excess),
  };
}

function afterAnyMix(check) {
  const mixes = fc.array(step, {minLength: 5, maxLength: 25, size: 'max'});
  const holds = fc.asyncProperty(mixes, async steps => check(await play(steps)));
  return fc.assert(holds, {seed: 1, numRuns: 15});
}

test('after any mix of steps, stock equals both the ledger and the documents', () =>
  afterAnyMix(({stock, ledger, onReceipts}) => {
    expect([ledger, onReceipts]).toEqual([stock, stock]);
  }));

test('after any mix of steps, no line exceeds its order unconfirmed', () =>
  afterAnyMix(({line, confirmed}) => {
    expect(line.qtyReceived).toBeLessThanOrEqual(line.qtyOrdered + confirmed);
  }));
