import { readStageData } from '../../../database/repositories/stageData';
import { readTrackSource } from '../../../database/repositories/tracks';
import { listRows } from '../../../database/visibleRows';
import { groupBy } from '../../../domain/collections';
import type { ScriptFile } from '../../../domain/entities';
import type { StageData, Subject } from '../../../domain/stage/stageData';
import { buildRunSheet } from '../../../domain/tracks/runSheet';
import { buildSubjectTrack } from '../../../domain/tracks/subjectTrack';
import { locateImages, type PrintSession } from '../../../shared/print/locateImages';
import type { TableBuilder } from '../../../shared/print/tables';
import { createCachedTranslator } from './createCachedTranslator';
import { buildRunSheetTable, buildTrackTable } from './trackTables';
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
  session: PrintSession,
  productionId: string,
  stage: StageData,
): Promise<TrackThumbnails> {
  const placements = await listRows(session.store, 'placement', productionId, { stagePresence: 'onstage' });
  const { imagePaths } = await locateImages(session, productionId, stage);
  return new TrackThumbnails(
    stage,
    groupBy(placements, ({ chartId }) => chartId),
    imagePaths,
  );
}

export async function readTrackTables(
  session: PrintSession,
  productionId: string,
  { layout, subjects, scriptFile, hasThumbnails }: TrackTableRequest,
): Promise<TableBuilder[]> {
  const stage = await readStageData(session.store, productionId);
  if (!stage) throw new Error(`production ${productionId} is not on this device`);
  const subjectIds = subjects.map(({ id }) => id);
  const source = await readTrackSource(session.store, productionId, scriptFile, subjectIds);
  const thumbnails = hasThumbnails ? await readThumbnails(session, productionId, stage) : null;
  const context = { t: createCachedTranslator(), plan: stage.plan, thumbnails };
  if (layout === 'trackSheets') {
    return subjects.map((subject) => () => buildTrackTable(buildSubjectTrack(subject, source), context));
  }
  const tracks = subjects.map((subject) => buildSubjectTrack(subject, source));
  return [() => buildRunSheetTable(buildRunSheet(source.charts, tracks), context)];
}
