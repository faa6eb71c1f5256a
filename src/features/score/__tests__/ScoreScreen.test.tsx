import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';
import { openTestApp } from '../../../../dev/testing/renderScreen';
import { createTestScore, TEST_SECTION_TITLE } from '../../../../dev/testing/scoreFixtures';
import { createProduction } from '../../../database/repositories/productions';
import { writePhrase } from '../../../database/repositories/scoreCells';
import { CountCell } from '../components/grid/CountCell';
import { CountColumn } from '../components/grid/CountColumn';
import { MoveBlock } from '../components/grid/MoveBlock';
import { getGridMetrics } from '../utils/scoreLayout';

/** A 390 × 500 pt grid shows 5 counts of 11 rows, and mounts two more on each side. */
const GRID_LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } } };
const MAX_MOUNTED_CELL_COUNT = 9 * 15;

async function createScore(size?: { barCount: number; performerCount: number }) {
  const app = await openTestApp();
  const { store } = app.session;
  const productionId = await createProduction(store, { title: 'Spring Musical', venueNote: '', unit: 'm' });
  const score = await createTestScore(store, productionId, size);

  async function renderScore(position: { barId?: string; count?: number } = {}) {
    await app.renderScreen('Score', { productionId, sectionId: score.sectionId, ...position });
    fireEvent(await screen.findByTestId('gridBody'), 'layout', GRID_LAYOUT);
  }
  return { app, store, productionId, score, renderScore };
}

async function renderLargeScore() {
  const { store, productionId, score, renderScore } = await createScore({
    barCount: 200,
    performerCount: 50,
  });
  const area = { rowKeys: score.performerIds, cellRange: await score.getCellRange(1, 1600) };
  await writePhrase(store, productionId, area, {
    countTotal: 8,
    rows: [[{ start: 0, end: 0, text: 'Kick' }]],
  });
  await renderScore();
  await screen.findByLabelText('Dancer 1, Bar 1, count 1: Kick');
}

async function typeInFirstCell(text: string) {
  fireEvent.press(await screen.findByLabelText('Dancer 1, Bar 1, count 1'));
  fireEvent.changeText(await screen.findByLabelText('Move'), text);
}

/** React gives a component new props whenever its parent makes it render. */
function listCellProps() {
  return [MoveBlock, CountCell].flatMap((component) =>
    screen.UNSAFE_getAllByType(component.type).map(({ props }) => props),
  );
}

describe('200 bars for 50 performers', () => {
  test('mount only the cells in view', async () => {
    await renderLargeScore();
    expect(screen.getAllByTestId('countCell').length).toBeLessThanOrEqual(MAX_MOUNTED_CELL_COUNT);
  });

  test('mount only the cells in view after scrolling in both directions', async () => {
    await renderLargeScore();
    fireEvent.scroll(screen.getByTestId('countScroller'), {
      nativeEvent: { contentOffset: { x: 100_000, y: 0 } },
    });
    fireEvent.scroll(screen.getByTestId('rowScroller'), {
      nativeEvent: { contentOffset: { x: 0, y: 1800 } },
    });
    await screen.findAllByLabelText(/^Dancer 3\d, Bar 1\d\d, count 1: Kick/);
    expect(screen.getAllByTestId('countCell').length).toBeLessThanOrEqual(MAX_MOUNTED_CELL_COUNT);
  });

  test('reuse the columns that scroll out for those that scroll in', async () => {
    await renderLargeScore();
    const scrollToBar = async (barNumber: number) => {
      const contentOffset = {
        x: (barNumber - 1) * 8 * getGridMetrics(false, Dimensions.get('window').fontScale).columnWidth,
        y: 0,
      };
      fireEvent.scroll(screen.getByTestId('countScroller'), { nativeEvent: { contentOffset } });
      await screen.findByLabelText(`Dancer 1, Bar ${barNumber}, count 1: Kick`);
    };
    await scrollToBar(2);
    const previousColumns = screen.UNSAFE_getAllByType(CountColumn.type);

    await scrollToBar(3);

    const columns = screen.UNSAFE_getAllByType(CountColumn.type);
    expect(columns.filter((column) => !previousColumns.includes(column))).toHaveLength(0);
  });

  test('re-render one cell for a typed character', async () => {
    await renderLargeScore();
    fireEvent.press(screen.getByLabelText('Dancer 1, Bar 1, count 2'));
    fireEvent.changeText(await screen.findByLabelText('Move'), 'Ho');
    const previousProps = new Set(listCellProps());
    const previousViews = new Set(screen.getAllByTestId('countCell').map(({ props }) => props));

    fireEvent.changeText(screen.getByLabelText('Move'), 'Hop');

    expect(listCellProps().filter((props) => !previousProps.has(props))).toMatchObject([{ text: 'Hop' }]);
    expect(screen.getAllByTestId('countCell').filter(({ props }) => !previousViews.has(props))).toEqual([]);
  });
});

test('selects the bar and count that the route names', async () => {
  const { score, renderScore } = await createScore();
  await renderScore({ barId: (await score.listBars())[3].id, count: 2 });
  expect(await screen.findByLabelText('Dancer 1, Bar 4, count 2')).toBeOnTheScreen();
  expect(screen.getByText('count 26')).toBeOnTheScreen();
});

test('saves typed text when the screen closes', async () => {
  const { score, renderScore } = await createScore();
  await renderScore();
  await typeInFirstCell('Kick');
  screen.unmount();
  await waitFor(async () => expect(await score.listMoves(score.performerIds[0])).toEqual(['1-1 Kick']));
});

test('saves typed text when the app goes to the background', async () => {
  const listeners = new Set<(status: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const { renderScore } = await createScore();
  await renderScore();
  await typeInFirstCell('Kick');
  await act(async () => listeners.forEach((listener) => listener('background')));
  expect(await screen.findByLabelText('Dancer 1, Bar 1, count 1: Kick')).toBeOnTheScreen();
});

test('count along opens on the first count', async () => {
  const { renderScore } = await createScore();
  await renderScore();
  fireEvent.press(screen.getByLabelText('Count along'));
  expect(await screen.findByLabelText('Counts a minute')).toHaveDisplayValue('120');
  expect(screen.getByTestId('playingPosition')).toHaveTextContent('Bar 1, count 1 · count 1');
});

test('the list of sections shows the length of each', async () => {
  const { app, productionId } = await createScore();
  await app.renderScreen('ScoreSections', { productionId });
  expect(await screen.findByText(TEST_SECTION_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('4 bars × 8 counts')).toBeOnTheScreen();
});
