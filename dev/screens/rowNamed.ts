import type {Rows} from '@draybook/domain';
import type {Phone} from './Shot';

export async function rowNamed<
  Table extends 'customers' | 'priceLists' | 'products' | 'warehouses',
>(phone: Phone, table: Table, name: string): Promise<Rows[Table]> {
  return (await phone.rows(table)).find(row => row.name === name)!;
}
