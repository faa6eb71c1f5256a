import { suggestMoves } from '../suggestions';

test('suggests each move once, in the given order', () => {
  expect(suggestMoves(['Kick', 'Turn', 'Kick'], '')).toEqual(['Kick', 'Turn']);
});

test('suggests the moves that contain the typed text in any case', () => {
  expect(suggestMoves(['Box step', 'Turn', 'Step touch'], 'step')).toEqual(['Box step', 'Step touch']);
});
