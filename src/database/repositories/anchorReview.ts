import { compareSelections, type AnchorLocation } from '../../domain/anchors/anchorLocations';
import { chooseSourceLocations, type SourceLocation } from '../../domain/anchors/relocation/sourceLocations';
import { groupBy, indexById } from '../../domain/collections';
import type { ChartLink, Cue, Note, RowChange } from '../../domain/entities';
import type { LocalStore, SqlReader } from '../LocalStore';
import { listRows } from '../visibleRows';
import { buildPositionChange, commitScriptAction } from './anchors';

/** An anchor and everything that is attached to it. */
export interface UsedAnchor {
  anchorId: string;
  cues: Cue[];
  /** The cues whose standby is here. */
  standbyCues: Cue[];
  notes: Note[];
  chartLinks: (ChartLink & { chartTitle: string })[];
}

export interface ReviewItem extends UsedAnchor {
  /** In the current draft. Null for an orphan. */
  location: AnchorLocation | null;
  /** In an earlier draft. Null if that draft has been deleted. */
  source: SourceLocation | null;
}

/** Topics: `SCRIPT_ANNOTATION_TOPICS`. */
export async function listUsedAnchors(reader: SqlReader, productionId: string): Promise<UsedAnchor[]> {
  const cues = await listRows(reader, 'cue', productionId);
  const charts = indexById(await listRows(reader, 'chart', productionId));
  const links = await listRows(reader, 'chartLink', productionId);
  const groups = {
    cues: groupBy(cues, (cue) => cue.anchorId),
    standbyCues: groupBy(cues, (cue) => (cue.isAutoFollow ? null : cue.standbyAnchorId)),
    notes: groupBy(await listRows(reader, 'note', productionId), (note) => note.anchorId),
    chartLinks: groupBy(links, (link) => link.anchorId),
  };
  const anchorIds = new Set(Object.values(groups).flatMap((group) => [...group.keys()]));
  return [...anchorIds]
    .filter((anchorId) => anchorId !== null)
    .map((anchorId) => ({
      anchorId,
      cues: groups.cues.get(anchorId) ?? [],
      standbyCues: groups.standbyCues.get(anchorId) ?? [],
      notes: groups.notes.get(anchorId) ?? [],
      chartLinks: (groups.chartLinks.get(anchorId) ?? []).map((link) => ({
        ...link,
        chartTitle: charts.get(link.chartId)?.title ?? '',
      })),
    }));
}

/** By anchor id. `scriptFileIds` is in order of preference. */
export async function readSourceLocations(
  reader: SqlReader,
  productionId: string,
  scriptFileIds: string[],
): Promise<Map<string, SourceLocation>> {
  const positions = await listRows(reader, 'anchorPosition', productionId, { scriptFileId: scriptFileIds });
  return chooseSourceLocations(positions, scriptFileIds);
}

function compareReviewItems(first: ReviewItem, second: ReviewItem): number {
  if (first.location && second.location) return compareSelections(first.location, second.location);
  if (first.location || second.location) return first.location ? -1 : 1;
  if (first.source && second.source) return compareSelections(first.source.location, second.source.location);
  return Number(first.source === null) - Number(second.source === null);
}

/**
 * Lists the anchors that are marked for review, then the orphans, each in reading order.
 * `scriptFileIds` starts with the current draft. Topics: `SCRIPT_ANNOTATION_TOPICS`.
 */
export async function listReviewItems(
  reader: SqlReader,
  productionId: string,
  scriptFileIds: string[],
): Promise<ReviewItem[]> {
  const current = await readSourceLocations(reader, productionId, scriptFileIds.slice(0, 1));
  const earlier = await readSourceLocations(reader, productionId, scriptFileIds.slice(1));
  return (await listUsedAnchors(reader, productionId))
    .map((anchor) => ({
      ...anchor,
      location: current.get(anchor.anchorId)?.location ?? null,
      source: earlier.get(anchor.anchorId) ?? null,
    }))
    .filter(({ location }) => location === null || location.needsReview)
    .sort(compareReviewItems);
}

/** Clears the review mark of each location. */
export function confirmLocations(
  store: LocalStore,
  productionId: string,
  scriptFileId: string,
  locations: AnchorLocation[],
): Promise<void> {
  const changes = locations.map((location) =>
    buildPositionChange(location.anchorId, { ...location, scriptFileId, needsReview: false }),
  );
  return commitScriptAction(store, productionId, changes);
}

/** Deletes the anchor's cues, notes and chart links. A standby goes back to its generated position. */
export function deleteAnchorAttachments(
  store: LocalStore,
  productionId: string,
  anchor: UsedAnchor,
): Promise<void> {
  return commitScriptAction(store, productionId, [
    ...anchor.standbyCues.map(({ id }): RowChange => ({
      entity: 'cue',
      id,
      op: 'update',
      fields: { standbyAnchorId: null },
    })),
    ...anchor.cues.map(({ id }): RowChange => ({ entity: 'cue', id, op: 'delete' })),
    ...anchor.notes.map(({ id }): RowChange => ({ entity: 'note', id, op: 'delete' })),
    ...anchor.chartLinks.map(({ id }): RowChange => ({ entity: 'chartLink', id, op: 'delete' })),
  ]);
}
