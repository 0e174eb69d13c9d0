import type {Role} from '../accounts/member';
import type {Refusal} from '../refusal';
import type {Goods} from '../stock/moves';

/** What a notice tells the managers, with the figures that their phone needs to word it. */
export type Matter =
  /** The goods had already left, so this refusal was set aside. */
  | {kind: 'overridden'; refusal: Refusal}
  | {kind: 'refund'; amountCents: number}
  | {kind: 'cashWrittenOff'; amountCents: number}
  | {kind: 'goodsWrittenOff'; lines: Goods}
  | {kind: 'vanSaleCancelled'; amountCents: number}
  | {kind: 'invoicedValueChanged'; amountCents: number}
  | {kind: 'lossReduced'; lines: Goods}
  | {kind: 'oldPrice'; lines: {productId: string; chargedCents: number; todayCents: number}[]}
  | {kind: 'neverBought'; lines: Goods}
  | {kind: 'earlierRole'; role: Role};
