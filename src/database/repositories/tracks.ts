import { compareSelections, indexLocations } from '../../domain/anchors/anchorLocations';
import { getPageLabel } from '../../domain/anchors/pageLabels';
import { groupBy } from '../../domain/collections';
import { resolveScoreRows, type ScoreRows } from '../../domain/counts/spans';
import type { ScriptFile } from '../../domain/entities';
import { listAppearances, type Appearance } from '../../domain/tracks/appearances';
import type { TrackChart, TrackSource } from '../../domain/tracks/subjectTrack';
import type { SqlReader } from '../LocalStore';
import { getEntityTopics } from '../topics';
import { listRows } from '../visibleRows';
import { getChartCounts, listScoreLinks, SCORE_LINK_TOPICS } from './scoreLinks';
import { readTimelines } from './scoreTimelines';
import { listNumberedCharts } from './stageData';

export const APPEARANCE_TOPICS = [...getEntityTopics('chart'), ...getEntityTopics('placement')];

export const TRACK_SOURCE_TOPICS = [
  ...APPEARANCE_TOPICS,
  ...SCORE_LINK_TOPICS,
  ...(['scriptFile', 'anchorPosition', 'scoreCell'] as const).flatMap((entity) => getEntityTopics(entity)),
];

/** Returns the appearances by subject id, from one row per subject. */
export async function readAppearances(
  reader: SqlReader,
  productionId: string,
): Promise<Record<string, Appearance[]>> {
  const records = await reader.query<{ subjectId: string; chartNumbers: string }>(
    `SELECT subject_id AS subjectId, json_group_array(chart.number) AS chartNumbers
     FROM (SELECT id, row_number() OVER (ORDER BY order_key, id) AS number
           FROM visible_charts WHERE production_id = ?) chart
     CROSS JOIN visible_placements ON production_id = ? AND chart_id = chart.id
     WHERE stage_presence = 'onstage' GROUP BY subject_id`,
    [productionId, productionId],
  );
  return Object.fromEntries(
    records.map(({ subjectId, chartNumbers }) => [subjectId, listAppearances(JSON.parse(chartNumbers))]),
  );
}

/** Returns each chart's first link in `scriptFile`, by chart id. */
async function readScriptLinks(
  reader: SqlReader,
  productionId: string,
  scriptFile: ScriptFile | null,
): Promise<Map<string, TrackChart['scriptLink']>> {
  const scriptLinks = new Map<string, TrackChart['scriptLink']>();
  if (!scriptFile) return scriptLinks;
  const links = await listRows(reader, 'chartLink', productionId);
  const filter = { scriptFileId: scriptFile.id, anchorId: links.flatMap(({ anchorId }) => anchorId ?? []) };
  const locations = indexLocations(await listRows(reader, 'anchorPosition', productionId, filter));
  for (const [chartId, chartLinks] of groupBy(links, (link) => link.chartId)) {
    const [first] = chartLinks
      .flatMap(({ anchorId }) => locations.get(anchorId ?? '') ?? [])
      .sort(compareSelections);
    if (!first) continue;
    scriptLinks.set(chartId, { pageLabel: getPageLabel(scriptFile, first.page), quoteText: first.quoteText });
  }
  return scriptLinks;
}

async function readScoreRowsBySection(
  reader: SqlReader,
  productionId: string,
  sectionIds: string[],
  performerIds: string[],
): Promise<Map<string, ScoreRows>> {
  const timelines = [...(await readTimelines(reader, productionId, sectionIds))];
  const barIds = timelines.flatMap(([, { bars }]) => bars.map((bar) => bar.id));
  const cells = await listRows(reader, 'scoreCell', productionId, {
    barId: barIds,
    performerId: performerIds,
  });
  const cellsByBarId = groupBy(cells, ({ barId }) => barId);
  return new Map(
    timelines.map(([sectionId, timeline]) => {
      const sectionCells = timeline.bars.flatMap((bar) => cellsByBarId.get(bar.id) ?? []);
      return [sectionId, resolveScoreRows(timeline, sectionCells)];
    }),
  );
}

/** Reads the placements and score cells of `subjectIds` only. Pages are those of `scriptFile`. */
export async function readTrackSource(
  reader: SqlReader,
  productionId: string,
  scriptFile: ScriptFile | null,
  subjectIds: string[],
): Promise<TrackSource> {
  const [numberedCharts, placements, scriptLinks, allScoreLinks] = await Promise.all([
    listNumberedCharts(reader, productionId),
    listRows(reader, 'placement', productionId, { subjectId: subjectIds }),
    readScriptLinks(reader, productionId, scriptFile),
    listScoreLinks(reader, productionId),
  ]);
  const scoreLinksByChartId = groupBy(allScoreLinks, ({ chartId }) => chartId);
  const charts = numberedCharts.map((chart): TrackChart => {
    const scoreLinks = scoreLinksByChartId.get(chart.id) ?? [];
    const { countStart, countEnd } = getChartCounts(chart, scoreLinks);
    return { ...chart, countStart, countEnd, scoreLinks, scriptLink: scriptLinks.get(chart.id) ?? null };
  });
  const sectionIds = [...new Set(allScoreLinks.map(({ sectionId }) => sectionId))];
  return {
    charts,
    placementsBySubjectId: groupBy(placements, ({ subjectId }) => subjectId),
    scoreRowsBySectionId: await readScoreRowsBySection(reader, productionId, sectionIds, subjectIds),
  };
}
