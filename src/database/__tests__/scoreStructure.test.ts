import { openTestProduction } from '../../../dev/testing/openTestProduction';
import { createTestScore } from '../../../dev/testing/scoreFixtures';
import { LIMITS } from '../../domain/limits';
import { applyUndoStep } from '../commitAction';
import { insertChart } from '../repositories/charts';
import { editBar, insertBar } from '../repositories/scoreBars';
import { readSectionContent } from '../repositories/scoreContent';
import { getChartCounts, linkChartToScore, listScoreLinks } from '../repositories/scoreLinks';
import {
  deleteSection,
  duplicateSection,
  listSectionSummaries,
  updateSection,
} from '../repositories/scoreSections';
import { getSectionUndoScope } from '../repositories/scoreTimelines';
import { getRow } from '../visibleRows';

const acceptRemoval = async () => true;

async function openScore(barCount = 4) {
  const { store, productionId } = await openTestProduction();
  const score = await createTestScore(store, productionId, { barCount });
  const section = (await getRow(store, 'scoreSection', productionId, score.sectionId))!;
  return { store, productionId, score, section, dancer: score.performerIds[0], bars: await score.listBars() };
}

describe('inserting a bar', () => {
  test('leaves a later move in its bar', async () => {
    const { store, productionId, score, section, dancer, bars } = await openScore();
    await score.writeMove([dancer], 11, 11, 'Kick');
    await insertBar(store, productionId, section, bars[1].id);
    expect(await score.listMoves(dancer)).toEqual(['19-19 Kick']);
  });

  test('lengthens a move that crosses it', async () => {
    const { store, productionId, score, section, dancer, bars } = await openScore();
    await score.writeMove([dancer], 7, 10, 'Hold');
    await insertBar(store, productionId, section, bars[1].id);
    expect(await score.listMoves(dancer)).toEqual(['7-18 Hold']);
  });

  test('is refused in a full section', async () => {
    const { store, productionId, section } = await openScore(LIMITS.sectionBarCount);
    expect(await insertBar(store, productionId, section, null)).toBeNull();
  });
});

describe('deleting a bar', () => {
  test('keeps the counts that a move has in the next bar', async () => {
    const { store, productionId, score, dancer, bars } = await openScore();
    await score.writeMove([dancer], 15, 18, 'Hold');
    await editBar(store, productionId, bars[1], { isDeleted: true }, acceptRemoval);
    expect(await score.listMoves(dancer)).toEqual(['9-10 Hold']);
  });

  test('does not ask if it removes no text', async () => {
    const { store, productionId, score, dancer, bars } = await openScore();
    await score.writeMove([dancer], 7, 18, 'Hold');
    const confirmRemoval = jest.fn(acceptRemoval);
    await editBar(store, productionId, bars[1], { isDeleted: true }, confirmRemoval);
    expect(confirmRemoval).not.toHaveBeenCalled();
  });

  test('is undone with its moves', async () => {
    const { store, productionId, score, dancer, bars } = await openScore();
    await score.writeMove([dancer], 11, 12, 'Kick');
    await editBar(store, productionId, bars[1], { isDeleted: true }, acceptRemoval);
    await applyUndoStep(store, productionId, getSectionUndoScope(score.sectionId), 'undo');
    expect(await score.listMoves(dancer)).toEqual(['11-12 Kick']);
  });
});

describe('shortening a bar', () => {
  test('asks with the number of moves that it removes', async () => {
    const { store, productionId, score, bars } = await openScore();
    await score.writeMove(score.performerIds, 8, 8, 'Pose');
    const confirmRemoval = jest.fn(acceptRemoval);
    await editBar(store, productionId, bars[0], { countTotal: 6 }, confirmRemoval);
    expect(confirmRemoval).toHaveBeenCalledWith(3);
  });

  test('changes nothing if the user declines', async () => {
    const { store, productionId, score, dancer, bars } = await openScore();
    await score.writeMove([dancer], 8, 8, 'Pose');
    await editBar(store, productionId, bars[0], { countTotal: 6 }, async () => false);
    expect(await score.listBars()).toEqual(bars);
  });

  test('shortens a move that ends on a removed count', async () => {
    const { store, productionId, score, dancer, bars } = await openScore();
    await score.writeMove([dancer], 5, 8, 'Walk');
    await editBar(store, productionId, bars[0], { countTotal: 6 }, acceptRemoval);
    expect(await score.listMoves(dancer)).toEqual(['5-6 Walk']);
  });
});

describe('a section', () => {
  test('keeps the length of a pickup when its counts per bar change', async () => {
    const { store, productionId, score, section, bars } = await openScore();
    await editBar(store, productionId, bars[0], { countTotal: 2 }, acceptRemoval);
    await updateSection(store, productionId, section, { countsPerBar: 6, barCount: 5 }, acceptRemoval);
    expect((await score.listBars()).map((bar) => bar.countTotal)).toEqual([2, 6, 6, 6, 6]);
  });

  test('is duplicated with its bar labels and moves', async () => {
    const { store, productionId, score, section, dancer, bars } = await openScore();
    await editBar(store, productionId, bars[0], { countTotal: 2, label: 'Pickup' }, acceptRemoval);
    await score.writeMove([dancer], 2, 4, 'Rise');
    await duplicateSection(store, productionId, section, 'Reprise');
    const [, copy] = await listSectionSummaries(store, productionId);
    const { timeline, rows } = await readSectionContent(store, productionId, copy.id);
    expect([timeline.bars[0].label, rows[dancer]]).toEqual(['Pickup', [{ start: 2, end: 4, text: 'Rise' }]]);
  });
});

describe('the counts of a linked chart', () => {
  async function linkChart() {
    const fixture = await openScore();
    const { store, productionId, score } = fixture;
    const chart = { id: await insertChart(store, productionId, 'end'), countStart: 1, countEnd: 2 };
    await linkChartToScore(store, productionId, chart.id, await score.getCellRange(9, 16));
    const readCounts = async () => getChartCounts(chart, await listScoreLinks(store, productionId));
    return { ...fixture, readCounts };
  }

  test('follow its bar when an earlier bar is inserted', async () => {
    const { store, productionId, section, bars, readCounts } = await linkChart();
    await insertBar(store, productionId, section, bars[0].id);
    expect(await readCounts()).toMatchObject({ countStart: 17, countEnd: 24 });
  });

  test('are its own once the section is deleted', async () => {
    const { store, productionId, section, readCounts } = await linkChart();
    await deleteSection(store, productionId, section.id);
    expect(await readCounts()).toEqual({ countStart: 1, countEnd: 2, scoreLink: null });
  });
});
