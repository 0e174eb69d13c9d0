import type {EmptiesCountPayload, SupplierStatementPayload} from '@draybook/domain';

export type EmptiesList = 'Empties';

export type EmptiesParams = {
  EmptiesCount: {id: string};
  EmptiesCountForm: {initial: Partial<EmptiesCountPayload> & {warehouseId: string}};
  SupplierStatementForm: {initial: Partial<SupplierStatementPayload> & {supplierId: string}};
};
