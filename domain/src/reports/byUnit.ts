import type {KnownUnit} from '../catalogue/product';

/** Quantities kept apart by what they count, so that no screen adds kegs to bottles. */
export type ByUnit<Figure extends string> = ({unit: KnownUnit} & Record<Figure, number>)[];
