import { useQueries } from '@tanstack/react-query';
import { readChartContents } from '../../database/repositories/stageData';
import { getEntityTopics } from '../../database/topics';
import type { StageSize } from '../../domain/stage/geometry';
import { buildRoutes, type Route } from '../../domain/stage/routes';
import { getLocalQueryOptions, type LocalQuery } from '../hooks/useLocalQuery';
import { useStore } from '../hooks/useSession';

/** The routes from one chart to the next, by subject id. */
type Transition = Record<string, Route>;

const NEARBY_OFFSETS = [-1, 0, 1, 2];

function getTransitionQuery(
  productionId: string,
  [fromId, toId]: [string, string],
  { stageWidth, stageDepth }: StageSize,
): LocalQuery<Transition> {
  return {
    key: ['transition', fromId, toId, stageWidth, stageDepth],
    productionId,
    topics: [fromId, toId].flatMap((id) => [
      ...getEntityTopics('placement', id),
      ...getEntityTopics('stroke', id),
    ]),
    read: async (store) => {
      const contents = await readChartContents(store, productionId, [fromId, toId]);
      return buildRoutes(contents.get(fromId)!, contents.get(toId)!, { stageWidth, stageDepth });
    },
  };
}

/** The number of transitions through `chartCount` charts. A lone chart has one, to itself. */
export function getTransitionCount(chartCount: number): number {
  return chartCount <= 1 ? chartCount : chartCount - 1;
}

/** Loads the transitions around `currentIndex`, by index. Transition n leads from chart n to chart n + 1. */
export function useNearbyRoutes(
  productionId: string,
  chartIds: readonly string[],
  currentIndex: number | null,
  stage: StageSize,
): Record<number, Transition | undefined> {
  const store = useStore();
  const transitionCount = getTransitionCount(chartIds.length);
  const indexes = (currentIndex === null ? [] : NEARBY_OFFSETS.map((offset) => currentIndex + offset)).filter(
    (index) => index >= 0 && index < transitionCount,
  );
  return useQueries({
    queries: indexes.map((index) => {
      const fromId = chartIds[index]!;
      const query = getTransitionQuery(productionId, [fromId, chartIds[index + 1] ?? fromId], stage);
      return { ...getLocalQueryOptions(store, query), throwOnError: true };
    }),
    combine: (results) => Object.fromEntries(results.map(({ data }, position) => [indexes[position], data])),
  });
}
