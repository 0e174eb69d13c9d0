import {useName} from '../../features/hooks';

/** "Main warehouse → East depot" */
export function useWayText(fromId: string, toId: string): string {
  return `${useName('warehouses', fromId)} → ${useName('warehouses', toId)}`;
}
