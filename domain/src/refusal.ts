import type {CatalogueRefusal} from './catalogue/refusals';
import type {PurchasingRefusal} from './purchasing/refusals';
import type {StockRefusal} from './stock/refusals';

/** Why a rule said no, with the figures that the phone needs to word it. */
export type Refusal =
  | {code: 'notFound' | 'alreadyPosted' | 'forbidden'}
  | CatalogueRefusal
  | PurchasingRefusal
  | StockRefusal;

/** Thrown by a rule. The message is for people who call the API. */
export class Refused extends Error {
  constructor(
    message: string,
    readonly refusal: Refusal,
  ) {
    super(message);
  }
}
