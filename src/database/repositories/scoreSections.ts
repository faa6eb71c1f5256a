import { buildSpanChange } from '../../domain/counts/cellChanges';
import { buildTimeline } from '../../domain/counts/timeline';
import type { RowChange, ScoreBar, ScoreSection } from '../../domain/entities';
import { createId } from '../../domain/ids';
import { createOrderKey } from '../../domain/orderKeys';
import { commitAction } from '../commitAction';
import type { LocalStore, SqlReader } from '../LocalStore';
import type { UndoScope } from '../UndoHistory';
import { listRows } from '../visibleRows';
import { buildBarCreation, buildBars, commitBarEdit, type ConfirmTextRemoval } from './scoreBars';
import { readSectionContent } from './scoreContent';
import { readTimeline } from './scoreTimelines';

export interface SectionDetails extends Pick<ScoreSection, 'title' | 'countsPerBar'> {
  barCount: number;
}

export interface SectionLength {
  barCount: number;
  countTotal: number;
  hasEqualBars: boolean;
}

export type SectionSummary = ScoreSection & SectionLength;

export async function listSectionSummaries(
  reader: SqlReader,
  productionId: string,
): Promise<SectionSummary[]> {
  const records = await reader.query<Omit<SectionSummary, 'hasEqualBars'> & { barLengthCount: number }>(
    `SELECT section.id, section.order_key AS orderKey, title, counts_per_bar AS countsPerBar,
       count(bar.id) AS barCount, coalesce(sum(count_total), 0) AS countTotal,
       count(DISTINCT count_total) AS barLengthCount
     FROM visible_score_sections section
     LEFT JOIN score_bars bar
       ON bar.production_id = section.production_id AND bar.section_id = section.id AND NOT bar.is_deleted
     WHERE section.production_id = ?
     GROUP BY section.id ORDER BY section.order_key, section.id`,
    [productionId],
  );
  return records.map(({ barLengthCount, ...summary }) => ({
    ...summary,
    hasEqualBars: barLengthCount === 1,
  }));
}

function buildSectionCreation({ id, ...fields }: ScoreSection, bars: ScoreBar[]): RowChange[] {
  return [{ entity: 'scoreSection', id, op: 'create', fields }, ...bars.map(buildBarCreation)];
}

/** Adds a section after the last one, and returns its id. */
export async function createSection(
  store: LocalStore,
  productionId: string,
  { title, countsPerBar, barCount }: SectionDetails,
): Promise<string> {
  const sections = await listRows(store, 'scoreSection', productionId);
  const orderKey = createOrderKey(sections.at(-1)?.orderKey ?? null, null);
  const section = { id: createId(), orderKey, title, countsPerBar };
  const changes = buildSectionCreation(section, buildBars(section, barCount));
  await commitAction(store, { productionId, undoScope: 'score', changes });
  return section.id;
}

/**
 * `barCount` adds or deletes bars at the end. `countsPerBar` also resizes the bars that have the
 * section's previous length. Resolves to false if the edit was abandoned.
 */
export async function updateSection(
  store: LocalStore,
  productionId: string,
  section: ScoreSection,
  { barCount, ...fields }: Partial<SectionDetails>,
  confirmTextRemoval: ConfirmTextRemoval,
  undoScope: UndoScope = 'score',
): Promise<boolean> {
  const timeline = await readTimeline(store, productionId, section.id);
  const nextSection = { ...section, ...fields };
  const nextBarCount = barCount ?? timeline.bars.length;
  const editedBars = timeline.bars.map((bar) => {
    if (bar.barNumber > nextBarCount) return { ...bar, isDeleted: true };
    const isResized = fields.countsPerBar !== undefined && bar.countTotal === section.countsPerBar;
    return isResized ? { ...bar, countTotal: nextSection.countsPerBar } : bar;
  });
  const addedBars = buildBars(nextSection, nextBarCount - editedBars.length, editedBars.at(-1)?.orderKey);
  return commitBarEdit(store, productionId, {
    undoScope,
    timeline,
    nextBars: [...editedBars, ...addedBars],
    confirmTextRemoval,
    otherChanges: [{ entity: 'scoreSection', id: section.id, op: 'update', fields }],
  });
}

/** Copies the bars and their text into a new section after the original. Chart links stay with the original. */
export async function duplicateSection(
  store: LocalStore,
  productionId: string,
  original: ScoreSection,
  title: string,
): Promise<void> {
  const sections = await listRows(store, 'scoreSection', productionId);
  const { timeline, rows } = await readSectionContent(store, productionId, original.id);
  const nextKey = sections.find(({ orderKey }) => orderKey > original.orderKey)?.orderKey ?? null;
  const orderKey = createOrderKey(original.orderKey, nextKey);
  const section = { id: createId(), orderKey, title, countsPerBar: original.countsPerBar };
  const bars = buildBars(section, timeline.bars.length).map((bar, index) => {
    const { countTotal, label } = timeline.bars[index]!;
    return { ...bar, countTotal, label };
  });
  const copiedTimeline = buildTimeline(bars);
  const cellChanges = Object.entries(rows).flatMap(([rowKey, spans]) =>
    spans.map((span) => buildSpanChange(copiedTimeline, rowKey, span)),
  );
  const changes = [...buildSectionCreation(section, bars), ...cellChanges];
  await commitAction(store, { productionId, undoScope: 'score', changes });
}

/** `targetIndex` is the section's 0-based index after the move. */
export async function moveSection(
  store: LocalStore,
  productionId: string,
  sectionId: string,
  targetIndex: number,
): Promise<void> {
  const others = (await listRows(store, 'scoreSection', productionId)).filter(({ id }) => id !== sectionId);
  const orderKey = createOrderKey(
    others[targetIndex - 1]?.orderKey ?? null,
    others[targetIndex]?.orderKey ?? null,
  );
  await commitAction(store, {
    productionId,
    undoScope: 'score',
    changes: [{ entity: 'scoreSection', id: sectionId, op: 'update', fields: { orderKey } }],
  });
}

export function deleteSection(store: LocalStore, productionId: string, sectionId: string): Promise<void> {
  return commitAction(store, {
    productionId,
    undoScope: 'score',
    changes: [{ entity: 'scoreSection', id: sectionId, op: 'delete' }],
  });
}
