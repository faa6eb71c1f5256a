import type { SqlReader } from '../../../database/LocalStore';
import { readStageData } from '../../../database/repositories/stageData';
import { readTrackSource } from '../../../database/repositories/tracks';
import { listRows } from '../../../database/visibleRows';
import { groupBy } from '../../../domain/collections';
import type { ScriptFile } from '../../../domain/entities';
import type { StageData, Subject } from '../../../domain/stage/stageData';
import { buildRunSheet } from '../../../domain/tracks/runSheet';
import { buildSubjectTrack, type TrackSource } from '../../../domain/tracks/subjectTrack';
import type { PrintTable } from '../../../shared/print/tables';
import { buildRunSheetTable, buildTrackTable, type TableContext } from './trackTables';
import { TrackThumbnails } from './TrackThumbnails';

/** A table for each subject, or one table of them all in chart order. */
export type TrackLayout = 'trackSheets' | 'runSheet';

export interface TrackTableRequest {
  layout: TrackLayout;
  subjects: Subject[];
  scriptFile: ScriptFile | null;
  hasThumbnails: boolean;
}

async function readThumbnails(
  reader: SqlReader,
  productionId: string,
  stage: StageData,
): Promise<TrackThumbnails> {
  const placements = await listRows(reader, 'placement', productionId, { stagePresence: 'onstage' });
  return new TrackThumbnails(
    stage,
    groupBy(placements, ({ chartId }) => chartId),
  );
}

/** Lazy, so that a large cast is built one performer at a time. */
function* generateTrackTables(
  subjects: Subject[],
  source: TrackSource,
  context: TableContext,
): Iterable<PrintTable> {
  for (const subject of subjects) yield buildTrackTable(buildSubjectTrack(subject, source), context);
}

export async function readTrackTables(
  reader: SqlReader,
  productionId: string,
  { layout, subjects, scriptFile, hasThumbnails }: TrackTableRequest,
): Promise<Iterable<PrintTable>> {
  const stage = await readStageData(reader, productionId);
  if (!stage) throw new Error(`production ${productionId} is not on this device`);
  const subjectIds = subjects.map(({ id }) => id);
  const source = await readTrackSource(reader, productionId, scriptFile, subjectIds);
  const thumbnails = hasThumbnails ? await readThumbnails(reader, productionId, stage) : null;
  const context = { plan: stage.plan, thumbnails };
  if (layout === 'trackSheets') return generateTrackTables(subjects, source, context);
  const tracks = subjects.map((subject) => buildSubjectTrack(subject, source));
  return [buildRunSheetTable(buildRunSheet(source.charts, tracks), context)];
}
