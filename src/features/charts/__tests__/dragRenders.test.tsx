import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openTestApp } from '../../../../dev/testing/renderScreen';
import { insertChart } from '../../../database/repositories/charts';
import { setPlacements } from '../../../database/repositories/placements';
import { createProduction } from '../../../database/repositories/productions';
import { createStrokes } from '../../../database/repositories/strokes';
import { createPerformers } from '../../../database/repositories/subjects';
import { listRows } from '../../../database/visibleRows';
import { createId } from '../../../domain/ids';
import { fitStage, toScreenPoint } from '../../../domain/stage/projection';
import * as strokeShapes from '../../../domain/stage/strokeShapes';
import { ChartMarker } from '../components/ChartMarker';

const CANVAS = { width: 390, height: 420 };
const PROJECTION = fitStage({ stageWidth: 10, stageDepth: 8 }, CANVAS);

/** Opens a chart of 60 performers and 100 strokes. The first performer stands at (-4.5, 1). */
async function openDenseChart() {
  const app = await openTestApp();
  const { store } = app.session;
  const productionId = await createProduction(store, { title: 'Spring Musical', venueNote: '', unit: 'm' });
  const performers = Array.from({ length: 60 }, (_, index) => ({
    name: `Dancer ${index}`,
    label: `D${index}`,
    color: '#34d399',
  }));
  const performerIds = await createPerformers(store, productionId, performers);
  const chartId = await insertChart(store, productionId, 'end');
  await setPlacements(
    store,
    productionId,
    [chartId],
    performerIds.map((subjectId, index) => ({
      subjectId,
      subjectType: 'performer',
      x: (index % 10) - 4.5,
      y: 1 + Math.floor(index / 10),
      stagePresence: 'onstage',
      rotation: 0,
      facing: null,
    })),
  );
  await createStrokes(
    store,
    productionId,
    Array.from({ length: 100 }, (_, index) => ({
      id: createId(),
      chartId,
      kind: 'freehand',
      subjectId: null,
      points: [-4, index / 20, 0.3, 4, index / 20, 0.9],
      color: '#f87171',
      width: 2,
      authorId: null,
    })),
  );
  await app.renderScreen('ChartEditor', { productionId, chartId });
  fireEvent(await screen.findByTestId('measuredArea', {}, { timeout: 30_000 }), 'layout', {
    nativeEvent: { layout: CANVAS },
  });
  await screen.findByTestId('strokeLayer', { includeHiddenElements: true }, { timeout: 30_000 });
  return { store, productionId, draggedId: performerIds[0]! };
}

async function touchStage(
  handler: 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp',
  x: number,
  y: number,
): Promise<void> {
  const event = {
    changedTouches: [{ id: 0, ...toScreenPoint({ x, y }, PROJECTION) }],
    pointerType: PointerType.TOUCH,
  };
  const { handlers } = getByGestureTestId('stageGesture') as unknown as {
    handlers: Record<typeof handler, (touchEvent: typeof event) => void>;
  };
  await act(async () => handlers[handler](event));
}

test('a drag among 60 markers and 100 strokes renders no other marker and no stroke', async () => {
  // `type` is the function inside React.memo.
  const renderMarker = jest.spyOn(
    ChartMarker as unknown as { type: (props: { subject: { id: string } }) => unknown },
    'type',
  );
  const { store, productionId, draggedId } = await openDenseChart();
  expect(renderMarker.mock.calls.length).toBeGreaterThanOrEqual(60);
  renderMarker.mockClear();
  const buildStroke = jest.spyOn(strokeShapes, 'buildStrokePrimitives');

  await touchStage('onTouchesDown', -4.5, 1);
  for (const x of [-3, -1, 1, 3]) await touchStage('onTouchesMove', x, 7.5);
  await touchStage('onTouchesUp', 3, 7.5);
  await waitFor(async () =>
    expect(await listRows(store, 'placement', productionId, { subjectId: draggedId })).toMatchObject([
      { x: 3, y: 7.5 },
    ]),
  );
  await waitFor(() => expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled());

  expect(new Set(renderMarker.mock.calls.map(([{ subject }]) => subject.id))).toEqual(new Set([draggedId]));
  expect(buildStroke).not.toHaveBeenCalled();
});
