import { useMemo } from 'react';
import { LYRICS_ROW_KEY } from '../../../domain/counts/spans';
import type { Performer } from '../../../domain/entities';
import { useSetting } from '../../../shared/hooks/useSetting';

/** The device setting that holds the ids of the performers to show, or null for everyone. */
export const PERFORMER_FILTER_KEY = 'scorePerformerIds';

/** The lyrics row, then the rows of the performers to show. Returns undefined while it loads. */
export function useVisibleRowKeys(
  productionId: string,
  performers: Performer[] | undefined,
): string[] | undefined {
  const filterIds = useSetting<string[] | null>(productionId, PERFORMER_FILTER_KEY);
  return useMemo(() => {
    if (!performers || filterIds === undefined) return undefined;
    const performerIds = performers.map(({ id }) => id);
    const shownIds = performerIds.filter((id) => filterIds?.includes(id));
    return [LYRICS_ROW_KEY, ...(shownIds.length > 0 ? shownIds : performerIds)];
  }, [performers, filterIds]);
}
