import type {Warehouse} from '@draybook/domain';
import type {IconName} from '../../../components';

export const warehouseIcons: Record<Warehouse['type'], IconName> = {
  fixed: 'warehouse',
  van: 'van-utility',
};
