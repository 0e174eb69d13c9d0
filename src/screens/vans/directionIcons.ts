import type {VanLoad} from '@draybook/domain';
import type {IconName} from '../../components';

export const directionIcons: Record<VanLoad['direction'], IconName> = {
  load: 'tray-arrow-down',
  unload: 'tray-arrow-up',
};
