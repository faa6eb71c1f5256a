import { listScoreLinks, SCORE_LINK_TOPICS, type ScoreLink } from '../../database/repositories/scoreLinks';
import { useLocalQuery } from '../hooks/useLocalQuery';

/** The score links of a production, or of one chart or section. Returns undefined while it loads. */
export function useScoreLinks(
  productionId: string,
  filter: { chartId?: string; sectionId?: string } = {},
): ScoreLink[] | undefined {
  return useLocalQuery({
    key: ['scoreLinks', filter],
    productionId,
    topics: SCORE_LINK_TOPICS,
    read: (store) => listScoreLinks(store, productionId, filter),
  });
}
