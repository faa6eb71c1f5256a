import { readNearbyCues } from '../../../database/repositories/nearbyCues';
import { readSetting } from '../../../database/settings';
import type { ShowPosition } from '../../../domain/cues/calls';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { getTopState, SHOW_POSITION_KEY, type ShowState } from './useShowRun';

/** The stored position and the cues around it, read once. Null or undefined while it loads. */
export function useInitialShowState(
  productionId: string,
  scriptFileId: string | undefined,
): ShowState | null | undefined {
  return useLocalQuery({
    key: ['initialShowState', scriptFileId],
    productionId,
    topics: [],
    isUncached: true,
    read: async (store) => {
      if (!scriptFileId) return null;
      const position = await readSetting<ShowPosition>(store, productionId, SHOW_POSITION_KEY);
      const nearbyCues = await readNearbyCues(store, { productionId, scriptFileId }, position);
      return position ? { position, nearbyCues } : getTopState(nearbyCues);
    },
  });
}
