import type {ImportKind} from '@draybook/domain';

export type ImportParams = {Import: {kind: ImportKind; priceListId?: string}};
