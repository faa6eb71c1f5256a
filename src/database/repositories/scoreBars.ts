import { indexById } from '../../domain/collections';
import { planTimelineChange } from '../../domain/counts/cellChanges';
import { buildTimeline, getEnclosingRange, type Timeline } from '../../domain/counts/timeline';
import type { RowChange, ScoreBar, ScoreSection } from '../../domain/entities';
import { createId } from '../../domain/ids';
import { LIMITS } from '../../domain/limits';
import { createOrderKey } from '../../domain/orderKeys';
import { commitAction } from '../commitAction';
import type { LocalStore } from '../LocalStore';
import type { UndoScope } from '../UndoHistory';
import { listCellsAroundRange } from './scoreCells';
import { getSectionUndoScope, readTimeline } from './scoreTimelines';

export type BarDetails = Pick<ScoreBar, 'countTotal' | 'label'>;
type EditedBar = ScoreBar & { isDeleted?: boolean };

/** Asked before an edit removes moves or lyrics. The edit is abandoned if it resolves to false. */
export type ConfirmTextRemoval = (removedSpanCount: number) => Promise<boolean>;

/** Returns `barCount` new bars in order, between two order keys. */
export function buildBars(
  { id: sectionId, countsPerBar }: Pick<ScoreSection, 'id' | 'countsPerBar'>,
  barCount: number,
  previousKey: string | null = null,
  nextKey: string | null = null,
): ScoreBar[] {
  const bars: ScoreBar[] = [];
  while (bars.length < barCount) {
    const orderKey = createOrderKey(bars.at(-1)?.orderKey ?? previousKey, nextKey);
    bars.push({ id: createId(), sectionId, orderKey, countTotal: countsPerBar, label: '' });
  }
  return bars;
}

export function buildBarCreation({ id, sectionId, orderKey, countTotal, label }: ScoreBar): RowChange {
  return { entity: 'scoreBar', id, op: 'create', fields: { sectionId, orderKey, countTotal, label } };
}

interface BarEdit {
  undoScope: UndoScope;
  timeline: Timeline;
  /** All bars in their next order. An unchanged bar is the same object as in `timeline`. */
  nextBars: EditedBar[];
  confirmTextRemoval?: ConfirmTextRemoval;
  /** Saved in the same action. */
  otherChanges?: RowChange[];
}

/** Saves the bars, and adjusts the moves that cross the changed ones. Resolves to false if it was abandoned. */
export async function commitBarEdit(
  store: LocalStore,
  productionId: string,
  { undoScope, timeline, nextBars, confirmTextRemoval, otherChanges = [] }: BarEdit,
): Promise<boolean> {
  const barsById = indexById(timeline.bars);
  const changedBars = nextBars.filter((bar) => bar !== barsById.get(bar.id));
  const barChanges = changedBars.map((bar): RowChange => {
    if (bar.isDeleted) return { entity: 'scoreBar', id: bar.id, op: 'delete' };
    if (!barsById.has(bar.id)) return buildBarCreation(bar);
    const { countTotal, label } = bar;
    return { entity: 'scoreBar', id: bar.id, op: 'update', fields: { countTotal, label } };
  });

  // A move that crosses an inserted bar also touches the bar before it.
  const affectedBars = changedBars.flatMap(
    (bar) => barsById.get(bar.id) ?? barsById.get(nextBars[nextBars.indexOf(bar) - 1]?.id ?? '') ?? [],
  );
  const cells =
    affectedBars.length > 0
      ? await listCellsAroundRange(store, productionId, timeline, getEnclosingRange(affectedBars))
      : [];
  const { changes, removedSpanCount } = planTimelineChange(timeline, buildTimeline(nextBars), cells);
  if (removedSpanCount > 0 && !(await confirmTextRemoval?.(removedSpanCount))) return false;

  await commitAction(store, {
    productionId,
    undoScope,
    changes: [...otherChanges, ...barChanges, ...changes],
  });
  return true;
}

/** Inserts a bar before `nextBarId`, or at the end if that is null. Returns its id, or null if the section is full. */
export async function insertBar(
  store: LocalStore,
  productionId: string,
  section: Pick<ScoreSection, 'id' | 'countsPerBar'>,
  nextBarId: string | null,
): Promise<string | null> {
  const timeline = await readTimeline(store, productionId, section.id);
  const { bars } = timeline;
  if (bars.length >= LIMITS.sectionBarCount) return null;
  const nextBar = bars.find(({ id }) => id === nextBarId);
  const index = nextBar ? nextBar.barNumber - 1 : bars.length;
  const bar = buildBars(section, 1, bars[index - 1]?.orderKey, nextBar?.orderKey)[0]!;
  const nextBars = [...bars.slice(0, index), bar, ...bars.slice(index)];
  await commitBarEdit(store, productionId, {
    undoScope: getSectionUndoScope(section.id),
    timeline,
    nextBars,
  });
  return bar.id;
}

/** Changes a bar's length or label, or deletes it. Resolves to false if it was abandoned. */
export async function editBar(
  store: LocalStore,
  productionId: string,
  { id, sectionId }: Pick<ScoreBar, 'id' | 'sectionId'>,
  edit: Partial<BarDetails> | { isDeleted: true },
  confirmTextRemoval: ConfirmTextRemoval,
): Promise<boolean> {
  const timeline = await readTimeline(store, productionId, sectionId);
  const nextBars = timeline.bars.map((bar) => (bar.id === id ? { ...bar, ...edit } : bar));
  return commitBarEdit(store, productionId, {
    undoScope: getSectionUndoScope(sectionId),
    timeline,
    nextBars,
    confirmTextRemoval,
  });
}
