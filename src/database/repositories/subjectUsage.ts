import type { SqlReader } from '../LocalStore';
import { listRows } from '../visibleRows';

export interface SubjectUsage {
  /** In running order. `number` starts at 1. */
  charts: { number: number; title: string }[];
  scoreSectionTitles: string[];
}

/** Returns, by subject id, the number of charts in which the subject is on stage or in a wing. */
export async function countChartsBySubject(
  reader: SqlReader,
  productionId: string,
): Promise<Record<string, number>> {
  const rows = await reader.query<{ subjectId: string; chartCount: number }>(
    `SELECT subject_id AS subjectId, count(*) AS chartCount FROM visible_placements
     WHERE production_id = ? AND stage_presence <> 'absent' GROUP BY subject_id`,
    [productionId],
  );
  return Object.fromEntries(rows.map(({ subjectId, chartCount }) => [subjectId, chartCount]));
}

export async function getSubjectUsage(
  reader: SqlReader,
  productionId: string,
  subjectId: string,
): Promise<SubjectUsage> {
  const placements = await listRows(reader, 'placement', productionId, { subjectId });
  const chartIds = new Set(
    placements.filter(({ stagePresence }) => stagePresence !== 'absent').map(({ chartId }) => chartId),
  );
  const cells = await listRows(reader, 'scoreCell', productionId, { performerId: subjectId });
  const bars = await listRows(reader, 'scoreBar', productionId, { id: cells.map(({ barId }) => barId) });
  const sections = await listRows(reader, 'scoreSection', productionId, {
    id: bars.map(({ sectionId }) => sectionId),
  });
  const charts = await listRows(reader, 'chart', productionId);
  return {
    charts: charts.flatMap(({ id, title }, index) =>
      chartIds.has(id) ? [{ number: index + 1, title }] : [],
    ),
    scoreSectionTitles: sections.map(({ title }) => title),
  };
}
