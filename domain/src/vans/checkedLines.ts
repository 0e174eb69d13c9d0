import type {Approval, CheckedQty} from '../approvals/decision';
import {Refused} from '../refusal';

export type Checked = {qtyRequested: number; qtyScanned: number; qtyMissing: number};

/** What the van should hold of something, and one answer for whatever is short of the request. */
export type Unloading = {heldOf(id: string): number; rest: Approval['rest']};

/** A line's own answer is about all that the van should still hold. */
function missingOf(
  held: number,
  requested: number,
  said: CheckedQty,
  rest: Approval['rest'],
): number {
  const left = Math.max(0, held - said.qty);
  if (said.rest) return said.rest === 'missing' ? Math.max(0, left - (said.qtyLeft ?? 0)) : 0;

  const short = Math.min(left, Math.max(0, requested - said.qty));
  if (short > 0 && !rest)
    throw new Refused('Say whether the rest is on the van or missing.', {code: 'restUnexplained'});
  return rest === 'missing' ? short : 0;
}

/**
 * A request's lines beside what the approver counted. Without a count, they match. Something that
 * was counted or is missing, and wasn't requested, gets a line with 0 requested.
 */
export function checkedLines<Key extends 'productId' | 'typeId'>(
  key: Key,
  requested: readonly (Record<Key, string> & {qtyRequested: number})[],
  counted: readonly (Record<Key, string> & CheckedQty)[] | undefined,
  unloading: Unloading | null,
): (Record<Key, string> & Checked)[] {
  const asked = new Map<string, number>(requested.map(line => [line[key], line.qtyRequested]));
  const found = new Map<string, CheckedQty>();
  for (const [id, qty] of asked) found.set(id, {qty: counted ? 0 : qty});
  for (const line of counted ?? [])
    found.set(line[key], {...line, qty: line.qty + (found.get(line[key])?.qty ?? 0)});

  return [...found]
    .map(([id, said]) => {
      const qtyRequested = asked.get(id) ?? 0;
      const qtyMissing = unloading
        ? missingOf(unloading.heldOf(id), qtyRequested, said, unloading.rest)
        : 0;
      return {
        ...({[key]: id} as Record<Key, string>),
        qtyRequested,
        qtyScanned: said.qty,
        qtyMissing,
      };
    })
    .filter(line => line.qtyRequested + line.qtyScanned + line.qtyMissing > 0);
}
