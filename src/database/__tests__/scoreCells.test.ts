import fc from 'fast-check';
import { openTestProduction } from '../../../dev/testing/openTestProduction';
import { createTestScore } from '../../../dev/testing/scoreFixtures';
import { buildSpanChange } from '../../domain/counts/cellChanges';
import { areRangesOverlapping } from '../../domain/counts/timeline';
import { applyUndoStep, commitAction } from '../commitAction';
import { readPhrase, readScoreRows, writeMove, writePhrase } from '../repositories/scoreCells';
import { readSectionContent } from '../repositories/scoreContent';
import { getSectionUndoScope, readTimeline } from '../repositories/scoreTimelines';

async function openScore(performerCount = 3) {
  const { store, productionId } = await openTestProduction();
  const score = await createTestScore(store, productionId, { performerCount });
  const dancer = score.performerIds[0];

  /** Stores moves without resolving their overlaps, as two offline devices do. */
  async function storeMoves(moves: [start: number, end: number][]) {
    const timeline = await readTimeline(store, productionId, score.sectionId);
    const changes = moves.map(([start, end]) =>
      buildSpanChange(timeline, dancer, { start, end, text: `From ${start}` }),
    );
    await commitAction(store, { productionId, changes });
  }
  return { store, productionId, score, dancer, storeMoves };
}

test('a move can span a bar line', async () => {
  const { score, dancer } = await openScore();
  await score.writeMove([dancer], 7, 10, 'Pirouette');
  expect(await score.listMoves(dancer)).toEqual(['7-10 Pirouette']);
});

test('a move written inside a longer one keeps the counts on both sides', async () => {
  const { score, dancer } = await openScore();
  await score.writeMove([dancer], 1, 12, 'Hold');
  await score.writeMove([dancer], 10, 10, 'Clap');
  expect(await score.listMoves(dancer)).toEqual(['1-9 Hold', '10-10 Clap', '11-12 Hold']);
});

test('a shortened move frees its last counts', async () => {
  const { store, productionId, score, dancer } = await openScore();
  await score.writeMove([dancer], 1, 4, 'Walk');
  await writeMove(
    store,
    productionId,
    { rowKeys: [dancer], cellRange: await score.getCellRange(1, 4) },
    'Walk',
    3,
  );
  expect(await score.listMoves(dancer)).toEqual(['1-3 Walk']);
});

test('clearing one row leaves the others', async () => {
  const { score, dancer } = await openScore();
  await score.writeMove(score.performerIds, 1, 2, 'Kick');
  await score.writeMove([dancer], 1, 8, '');
  expect(await Promise.all(score.performerIds.map(score.listMoves))).toEqual([
    [],
    ['1-2 Kick'],
    ['1-2 Kick'],
  ]);
});

test('a move that was cut short does not grow into cleared counts', async () => {
  const { score, dancer, storeMoves } = await openScore();
  await storeMoves([
    [1, 16],
    [11, 11],
  ]);
  await score.writeMove([dancer], 11, 11, '');
  expect(await score.listMoves(dancer)).toEqual(['1-10 From 1']);
});

test('an eight applied to 40 dancers is undone in one step', async () => {
  const { store, productionId, score, dancer } = await openScore(40);
  for (let count = 1; count <= 8; count++) await score.writeMove([dancer], count, count, `Move ${count}`);
  const cellRange = await score.getCellRange(1, 8);
  const phrase = await readPhrase(store, productionId, { rowKeys: [dancer], cellRange });
  await writePhrase(store, productionId, { rowKeys: score.performerIds, cellRange }, phrase!);
  expect(await score.listMoves(score.performerIds[39])).toHaveLength(8);

  await applyUndoStep(store, productionId, getSectionUndoScope(score.sectionId), 'undo');
  expect(Object.keys((await readSectionContent(store, productionId, score.sectionId)).rows)).toEqual([
    dancer,
  ]);
});

test('one bar is read with the same spans as the whole section', async () => {
  const ranges = fc.array(fc.tuple(fc.integer({ min: 1, max: 32 }), fc.nat(24)), { maxLength: 6 });
  const { store, productionId, score, dancer, storeMoves } = await openScore();
  await fc.assert(
    fc.asyncProperty(ranges, async (tuples) => {
      await score.writeMove([dancer], 1, 32, '');
      await storeMoves(tuples.map(([start, length]) => [start, start + length]));
      const { timeline, rows } = await readSectionContent(store, productionId, score.sectionId);
      for (const bar of timeline.bars) {
        const barRows = await readScoreRows(
          store,
          productionId,
          await score.getCellRange(bar.start, bar.end),
        );
        const [actual, expected] = [barRows, rows].map((source) =>
          (source[dancer] ?? []).filter((span) => areRangesOverlapping(span, bar)),
        );
        expect(actual).toEqual(expected);
      }
    }),
    { seed: 11, numRuns: 60 },
  );
});
