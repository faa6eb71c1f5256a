import { listUndrawnMoves } from '../moves';
import { createPlacement, createStroke, STAGE } from './stageFixtures';

const PREVIOUS_PLACEMENTS = [createPlacement('mara', -3, 6)];

test('a performer who has crossed the stage has a move', () => {
  const content = { placements: [createPlacement('mara', 2, 1)], strokes: [] };
  expect(listUndrawnMoves(STAGE, content, PREVIOUS_PLACEMENTS)).toMatchObject([
    { performer: { id: 'mara' }, start: { x: -3, y: 6 }, end: { x: 2, y: 1 } },
  ]);
});

test('a performer who has stayed has no move', () => {
  const content = { placements: PREVIOUS_PLACEMENTS, strokes: [] };
  expect(listUndrawnMoves(STAGE, content, PREVIOUS_PLACEMENTS)).toEqual([]);
});

test('a performer who has entered has no move', () => {
  const content = { placements: [createPlacement('tobias', 2, 1)], strokes: [] };
  expect(listUndrawnMoves(STAGE, content, PREVIOUS_PLACEMENTS)).toEqual([]);
});

test('a move that has a path is left out', () => {
  const stroke = {
    ...createStroke([
      [-3, 6],
      [2, 1],
    ]),
    subjectId: 'mara',
  };
  const content = { placements: [createPlacement('mara', 2, 1)], strokes: [stroke] };
  expect(listUndrawnMoves(STAGE, content, PREVIOUS_PLACEMENTS)).toEqual([]);
});
