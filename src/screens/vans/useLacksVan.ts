import {useMyVan, useRole} from '../../hooks/workspace';

/** True for a driver whom no manager has linked to a van yet. */
export function useLacksVan(): boolean {
  const van = useMyVan();
  return useRole() === 'driver' && !van;
}
