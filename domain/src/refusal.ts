import type {ApprovalRefusal} from './approvals/refusals';
import type {CashRefusal} from './cash/refusals';
import type {CatalogueRefusal} from './catalogue/refusals';
import type {CustomerRefusal} from './customers/refusals';
import type {DeliveryRefusal} from './deliveries/refusals';
import type {ImportRefusal} from './imports/refusals';
import type {PurchasingRefusal} from './purchasing/refusals';
import type {SalesRefusal} from './sales/refusals';
import type {StockRefusal} from './stock/refusals';
import type {VanRefusal} from './vans/refusals';

/** Why a rule said no, with the figures that the phone needs to word it. */
export type Refusal =
  | {code: 'notFound' | 'alreadyPosted' | 'forbidden'}
  | {code: 'invalid'; fields?: {path: string; problem: string}[]}
  | CatalogueRefusal
  | ImportRefusal
  | PurchasingRefusal
  | StockRefusal
  | CustomerRefusal
  | SalesRefusal
  | CashRefusal
  | DeliveryRefusal
  | VanRefusal
  | ApprovalRefusal;

/** Thrown by a rule. The message is for people who call the API. */
export class Refused extends Error {
  constructor(
    message: string,
    readonly refusal: Refusal,
  ) {
    super(message);
  }
}
