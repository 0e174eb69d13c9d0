import {useName} from '../../../hooks/workspace';

/** "Main warehouse → East depot" */
export function useWayText(fromId: string, toId: string): string {
  return `${useName('warehouses', fromId)} → ${useName('warehouses', toId)}`;
}
