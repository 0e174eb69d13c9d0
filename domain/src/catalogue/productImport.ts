import type {ProductFields} from './product';

export type ProductFromFile = ProductFields & {oldPriceCents?: number};
