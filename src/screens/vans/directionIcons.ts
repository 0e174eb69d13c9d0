import type {VanLoad} from '@draybook/domain';
import type {IconName} from '../../components';

export const directionIcons: Record<VanLoad['direction'], IconName> = {
  load: 'archive-arrow-up',
  unload: 'archive-arrow-down',
};
