import { useMemo } from 'react';
import { countChartsBySubject } from '../../../database/repositories/subjectUsage';
import { getEntityTopics } from '../../../database/topics';
import type { Performer, Production, SetItem } from '../../../domain/entities';
import { sortPerformers, sortSetItems } from '../../../domain/stage/subjectSorting';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useRow, useRows } from '../../../shared/hooks/useRows';

export interface CastData {
  production: Production;
  performers: Performer[];
  setItems: SetItem[];
  /** By subject id. A subject in no chart has no entry. */
  chartCounts: Record<string, number>;
}

/** Returns undefined while loading. */
export function useCastData(productionId: string): CastData | undefined {
  const production = useRow('production', productionId, productionId);
  const performers = useRows('performer', productionId);
  const setItems = useRows('setItem', productionId);
  const chartCounts = useLocalQuery({
    key: ['chartCountsBySubject'],
    productionId,
    topics: getEntityTopics('placement'),
    read: (store) => countChartsBySubject(store, productionId),
  });
  return useMemo(() => {
    if (!production || !performers || !setItems || !chartCounts) return undefined;
    return {
      production,
      performers: sortPerformers(performers),
      setItems: sortSetItems(setItems),
      chartCounts,
    };
  }, [production, performers, setItems, chartCounts]);
}
