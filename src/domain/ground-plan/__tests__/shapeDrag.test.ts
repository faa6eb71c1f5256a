import fc from 'fast-check';
import type { NumberLine, PlanShape } from '../../entities';
import type { Point } from '../../stage/geometry';
import { applyZoom, fitStage } from '../../stage/projection';
import { getDraggedShape, startShapeDrag, type ShapeDragContext } from '../shapeDrag';
import { getShapeParameters } from '../shapes';

const PROJECTION = fitStage({ stageWidth: 10, stageDepth: 8 }, { width: 390, height: 500 });
const METER_LINE: NumberLine = { zeroX: 0, spacing: 1, labelStep: 1, labelStyle: 'signed', visible: true };
const BOX: PlanShape = { id: 'box', type: 'rectangle', points: [-3, 2, 1, 5], text: '' };

function dragShape(
  from: Point,
  to: Point,
  overrides: Partial<ShapeDragContext>,
  projection = PROJECTION,
): number[] | undefined {
  const context = {
    drawType: null,
    shapes: [],
    selectedShape: null,
    snapNumberLine: METER_LINE,
    ...overrides,
  };
  const drag = startShapeDrag(context, from, projection);
  return drag ? getDraggedShape(drag, to, projection).points : undefined;
}

describe('drawing', () => {
  test('both ends snap to quarter spacings', () => {
    expect(dragShape({ x: 0.1, y: 1.1 }, { x: 2.2, y: 3.55 }, { drawType: 'line' })).toEqual([
      0, 1, 2.25, 3.5,
    ]);
  });

  test('a stage drawn small snaps to whole spacings', () => {
    const projection = applyZoom(PROJECTION, { x: 0, y: 0, scale: 0.25 });
    expect(dragShape({ x: 0.3, y: 1 }, { x: 2.3, y: 3.6 }, { drawType: 'line' }, projection)).toEqual([
      0, 1, 2, 4,
    ]);
  });

  test('the end of another shape takes precedence over the grid', () => {
    const shapes: PlanShape[] = [{ id: 'wall', type: 'line', points: [-4, 7, 2.13, 3.07], text: '' }];
    expect(dragShape({ x: 0, y: 1 }, { x: 2, y: 3 }, { drawType: 'line', shapes })).toEqual([
      0, 1, 2.13, 3.07,
    ]);
  });

  test('points stay as dragged when snapping is off', () => {
    expect(
      dragShape({ x: 0.1, y: 1.1 }, { x: 2.2, y: 3.6 }, { drawType: 'line', snapNumberLine: null }),
    ).toEqual([0.1, 1.1, 2.2, 3.6]);
  });

  test('a drag past the edge ends on the edge', () => {
    expect(dragShape({ x: 0, y: 1 }, { x: 9, y: -2 }, { drawType: 'rectangle' })).toEqual([0, 1, 5, 0]);
  });

  test('an arc along the back wall bends downstage', () => {
    expect(dragShape({ x: -2, y: 8 }, { x: 2, y: 8 }, { drawType: 'arc' })).toEqual([-2, 8, 0, 7, 2, 8]);
  });
});

describe('editing', () => {
  test('the empty floor starts no drag', () => {
    expect(dragShape({ x: 4, y: 7 }, { x: 0, y: 0 }, { shapes: [BOX] })).toBeUndefined();
  });

  test('a corner of the selected rectangle resizes it about the opposite corner', () => {
    expect(dragShape({ x: 1, y: 2 }, { x: 3, y: 1 }, { shapes: [BOX], selectedShape: BOX })).toEqual([
      -3, 5, 3, 1,
    ]);
  });

  test('a selected shape smaller than its handles moves by its middle', () => {
    const shape = { ...BOX, points: [0, 1, 0.5, 1.5] };
    expect(
      dragShape({ x: 0.25, y: 1.25 }, { x: 1.25, y: 1.25 }, { shapes: [shape], selectedShape: shape }),
    ).toEqual([1, 1, 1.5, 1.5]);
  });

  test('text inside a rectangle is grabbed before the rectangle', () => {
    const text: PlanShape = { id: 'text', type: 'text', points: [-1, 3.5], text: 'Rostrum' };
    expect(dragShape({ x: -1, y: 3.5 }, { x: 0, y: 3.5 }, { shapes: [text, BOX] })).toEqual([0, 3.5]);
  });

  test('a move keeps the size of a shape wherever it ends', () => {
    const coordinate = fc.double({ min: -30, max: 30, noNaN: true });
    fc.assert(
      fc.property(coordinate, coordinate, (x, y) => {
        const points = dragShape({ x: -1, y: 3.5 }, { x, y }, { shapes: [BOX], snapNumberLine: null })!;
        expect(getShapeParameters({ ...BOX, points })[1]).toEqual({
          x: expect.closeTo(4, 5),
          y: expect.closeTo(3, 5),
        });
      }),
      { seed: 4 },
    );
  });

  test('a move stops when the far side reaches the edge', () => {
    expect(dragShape({ x: -1, y: 3.5 }, { x: 20, y: 3.5 }, { shapes: [BOX] })).toEqual([1, 2, 5, 5]);
  });
});
