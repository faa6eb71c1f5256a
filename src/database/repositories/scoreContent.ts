import { resolveScoreRows, type ScoreRows } from '../../domain/counts/spans';
import type { Timeline } from '../../domain/counts/timeline';
import type { SqlReader } from '../LocalStore';
import { listRows } from '../visibleRows';
import { listScoreLinks, type ScoreLink } from './scoreLinks';
import { readTimeline } from './scoreTimelines';

export interface SectionContent {
  timeline: Timeline;
  rows: ScoreRows;
  links: ScoreLink[];
}

/** Reads everything that is written in one section. */
export async function readSectionContent(
  reader: SqlReader,
  productionId: string,
  sectionId: string,
): Promise<SectionContent> {
  const timeline = await readTimeline(reader, productionId, sectionId);
  const barId = timeline.bars.map((bar) => bar.id);
  const cells = await listRows(reader, 'scoreCell', productionId, { barId });
  const links = await listScoreLinks(reader, productionId, { sectionId });
  return { timeline, rows: resolveScoreRows(timeline, cells), links };
}
