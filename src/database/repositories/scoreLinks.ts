import { groupBy } from '../../domain/collections';
import { resolveCellRange } from '../../domain/counts/cellRanges';
import { getBarPosition, type BarPosition, type CountRange } from '../../domain/counts/timeline';
import type { Chart, ScoreCellRange } from '../../domain/entities';
import { createId } from '../../domain/ids';
import { commitAction } from '../commitAction';
import type { LocalStore, SqlReader } from '../LocalStore';
import { getEntityTopics } from '../topics';
import { listRows } from '../visibleRows';
import { getSectionUndoScope, readTimelines } from './scoreTimelines';

/** A chart's link to the score, on the counts that its range has now. */
export interface ScoreLink extends CountRange {
  id: string;
  chartId: string;
  sectionId: string;
  sectionTitle: string;
  from: BarPosition;
  to: BarPosition;
}

export interface ChartCounts extends Pick<Chart, 'countStart' | 'countEnd'> {
  /** The link that supplies the counts, or null if they are the chart's own. */
  scoreLink: ScoreLink | null;
}

/** The topics of `listScoreLinks`. */
export const SCORE_LINK_TOPICS = [...getEntityTopics('chartLink'), 'scoreSection', 'scoreBar'];

/** Returns the links in score order, without those whose counts or section were deleted. */
export async function listScoreLinks(
  reader: SqlReader,
  productionId: string,
  filter: { chartId?: string; sectionId?: string } = {},
): Promise<ScoreLink[]> {
  // The unary plus stops SQLite from choosing the primary key, which reads every link, for its order.
  const records = await reader.query<{ id: string; chartId: string; cellRange: string }>(
    `SELECT id, chart_id AS chartId, score_cell_range AS cellRange FROM visible_chart_links
     WHERE production_id = ? AND score_cell_range IS NOT NULL
     ${filter.chartId ? 'AND chart_id = ?' : ''}
     ${filter.sectionId ? "AND score_cell_range ->> 'sectionId' = ?" : ''}
     ORDER BY +id`,
    [productionId, ...[filter.chartId, filter.sectionId].filter((value) => value !== undefined)],
  );
  if (records.length === 0) return [];
  const linksBySectionId = groupBy(
    records.map((record) => ({ ...record, cellRange: JSON.parse(record.cellRange) as ScoreCellRange })),
    (link) => link.cellRange.sectionId,
  );
  const sectionIds = [...linksBySectionId.keys()];
  const sections = await listRows(reader, 'scoreSection', productionId, { id: sectionIds });
  const timelines = await readTimelines(reader, productionId, sectionIds);

  return sections.flatMap(({ id: sectionId, title: sectionTitle }) => {
    const timeline = timelines.get(sectionId)!;
    const links = linksBySectionId.get(sectionId)!.flatMap(({ id, chartId, cellRange }): ScoreLink[] => {
      const range = resolveCellRange(timeline, cellRange);
      if (!range) return [];
      const from = getBarPosition(timeline, range.start);
      const to = getBarPosition(timeline, range.end);
      return [{ id, chartId, sectionId, sectionTitle, ...range, from, to }];
    });
    return links.sort((first, second) => first.start - second.start || first.end - second.end);
  });
}

/** A linked chart shows the range of its first link in `scoreLinks` in place of its own counts. */
export function getChartCounts(
  chart: Pick<Chart, 'id' | 'countStart' | 'countEnd'>,
  scoreLinks: readonly ScoreLink[],
): ChartCounts {
  const scoreLink = scoreLinks.find((link) => link.chartId === chart.id);
  return scoreLink
    ? { countStart: scoreLink.start, countEnd: scoreLink.end, scoreLink }
    : { countStart: chart.countStart, countEnd: chart.countEnd, scoreLink: null };
}

export function linkChartToScore(
  store: LocalStore,
  productionId: string,
  chartId: string,
  scoreCellRange: ScoreCellRange,
): Promise<void> {
  const fields = { chartId, anchorId: null, scoreCellRange };
  return commitAction(store, {
    productionId,
    undoScope: getSectionUndoScope(scoreCellRange.sectionId),
    changes: [{ entity: 'chartLink', id: createId(), op: 'create', fields }],
  });
}

export function moveScoreLink(
  store: LocalStore,
  productionId: string,
  linkId: string,
  scoreCellRange: ScoreCellRange,
): Promise<void> {
  return commitAction(store, {
    productionId,
    undoScope: getSectionUndoScope(scoreCellRange.sectionId),
    changes: [{ entity: 'chartLink', id: linkId, op: 'update', fields: { scoreCellRange } }],
  });
}

export function deleteScoreLink(store: LocalStore, productionId: string, link: ScoreLink): Promise<void> {
  return commitAction(store, {
    productionId,
    undoScope: getSectionUndoScope(link.sectionId),
    changes: [{ entity: 'chartLink', id: link.id, op: 'delete' }],
  });
}
