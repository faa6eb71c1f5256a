import type { QueryClient } from '@tanstack/react-query';
import { readScoreRows } from '../../../database/repositories/scoreCells';
import { getEntityTopics } from '../../../database/topics';
import type { ScoreRows } from '../../../domain/counts/spans';
import type { TimelineBar } from '../../../domain/counts/timeline';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useOpenScore } from '../state/scoreContext';

const BAR_ROWS_KEY = 'scoreBarRows';

// A move can run in from any earlier bar, so the query depends on all cells and bars.
const BAR_ROWS_TOPICS = [...getEntityTopics('scoreCell'), 'scoreBar'];

/** The moves that overlap one bar. The grid reads only the bars in view. */
export function useBarRows({ id, sectionId, countTotal }: TimelineBar): ScoreRows | undefined {
  const { productionId } = useOpenScore();
  const cellRange = { sectionId, barFromId: id, countFrom: 1, barToId: id, countTo: countTotal };
  return useLocalQuery({
    key: [BAR_ROWS_KEY, id],
    productionId,
    topics: BAR_ROWS_TOPICS,
    read: (store) => readScoreRows(store, productionId, cellRange),
  });
}

/** Resolves when the bars in view hold the result of the latest write. */
export function waitForBarRows(queryClient: QueryClient, productionId: string): Promise<void> {
  const queryKey = ['local', productionId, BAR_ROWS_KEY];
  return queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
}
