import type { LocalStore } from '../../src/database/LocalStore';
import { writeMove } from '../../src/database/repositories/scoreCells';
import { readSectionContent } from '../../src/database/repositories/scoreContent';
import { createSection } from '../../src/database/repositories/scoreSections';
import { readTimeline } from '../../src/database/repositories/scoreTimelines';
import { createPerformers } from '../../src/database/repositories/subjects';
import { PERFORMER_COLORS } from '../../src/domain/cast/performerColors';
import { createCellRange } from '../../src/domain/counts/cellRanges';
import type { TimelineBar } from '../../src/domain/counts/timeline';
import type { ScoreCellRange } from '../../src/domain/entities';

export const TEST_SECTION_TITLE = 'Opening number';

interface TestScore {
  sectionId: string;
  /** "Dancer 1" first. */
  performerIds: string[];
  listBars(): Promise<TimelineBar[]>;
  getCellRange(start: number, end: number): Promise<ScoreCellRange>;
  writeMove(rowKeys: string[], start: number, end: number, text: string): Promise<void>;
  /** Each move of a row as "3-4 Turn", in count order. */
  listMoves(rowKey: string): Promise<string[]>;
}

/** Adds dancers and an empty section of eights to a production. */
export async function createTestScore(
  store: LocalStore,
  productionId: string,
  { performerCount = 3, barCount = 4 } = {},
): Promise<TestScore> {
  const colors = Object.values(PERFORMER_COLORS);
  const performers = Array.from({ length: performerCount }, (_, index) => ({
    name: `Dancer ${index + 1}`,
    label: `D${index + 1}`,
    color: colors[Math.floor(index / 4) % colors.length]!,
  }));
  const performerIds = await createPerformers(store, productionId, performers);
  const sectionId = await createSection(store, productionId, {
    title: TEST_SECTION_TITLE,
    barCount,
    countsPerBar: 8,
  });

  async function getCellRange(start: number, end: number): Promise<ScoreCellRange> {
    return createCellRange(await readTimeline(store, productionId, sectionId), { start, end });
  }

  return {
    sectionId,
    performerIds,
    getCellRange,
    listBars: async () => (await readTimeline(store, productionId, sectionId)).bars,
    async writeMove(rowKeys, start, end, text) {
      await writeMove(store, productionId, { rowKeys, cellRange: await getCellRange(start, end) }, text);
    },
    async listMoves(rowKey) {
      const { rows } = await readSectionContent(store, productionId, sectionId);
      return (rows[rowKey] ?? []).map(({ start, end, text }) => `${start}-${end} ${text}`);
    },
  };
}
