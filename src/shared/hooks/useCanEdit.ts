import { useRole } from './useRole';

/** False for a viewer. A production's screens mount only after the role has loaded. */
export function useCanEdit(productionId: string): boolean {
  const role = useRole(productionId);
  return role === 'owner' || role === 'editor';
}
