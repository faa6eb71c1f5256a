import { buildScriptAnnotations, filterPageAnnotations, getPageAnnotations } from '../scriptAnnotations';
import { buildCue, buildPosition, buildRows } from './cueFixtures';

test('orders cues by page, top, left and order key', () => {
  const annotations = buildScriptAnnotations(
    buildRows({
      positions: [
        buildPosition('e', 2, 0.1),
        buildPosition('d', 1, 0.6, 0.1),
        buildPosition('c', 1, 0.5, 0.7),
        buildPosition('a', 1, 0.5, 0.2),
      ],
      cues: [
        buildCue('e'),
        buildCue('d'),
        buildCue('c'),
        buildCue('b', { anchorId: 'a', orderKey: 2 }),
        buildCue('a', { orderKey: 1 }),
      ],
    }),
  );
  expect(annotations.cues.map((cue) => cue.number)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('numbers notes from 1 on each page', () => {
  const annotations = buildScriptAnnotations(
    buildRows({
      positions: [buildPosition('low', 1, 0.8), buildPosition('high', 1, 0.2), buildPosition('next', 2, 0.5)],
      notes: ['low', 'high', 'next'].map((id) => ({ id, anchorId: id, text: id, authorId: null })),
    }),
  );
  const notes = [1, 2].flatMap((page) => getPageAnnotations(annotations, page).notes);
  expect(notes.map((note) => `${note.number} ${note.text}`)).toEqual(['1 high', '2 low', '1 next']);
});

test('numbers a linked chart by its position in the production', () => {
  const annotations = buildScriptAnnotations(
    buildRows({
      positions: [buildPosition('anchor', 1, 0.5)],
      charts: [
        { id: 'first', title: 'Opening', number: 1 },
        { id: 'second', title: 'Finale', number: 2 },
      ],
      chartLinks: [{ id: 'link', chartId: 'second', anchorId: 'anchor', scoreCellRange: null }],
    }),
  );
  expect(getPageAnnotations(annotations, 1).chartLinks).toMatchObject([
    { chartNumber: 2, chartTitle: 'Finale' },
  ]);
});

test('separates unplaced cues from orphaned ones', () => {
  const annotations = buildScriptAnnotations(
    buildRows({ cues: [buildCue('1', { anchorId: null }), buildCue('2')] }),
  );
  expect(annotations).toMatchObject({
    unplacedCues: [{ number: '1' }],
    orphanedCues: [{ number: '2' }],
    orphanedAnchorIds: ['2'],
  });
});

test('lists for review only the anchors in use', () => {
  const positions = ['1', 'unused'].map((id) => ({ ...buildPosition(id, 1, 0.5), needsReview: true }));
  const annotations = buildScriptAnnotations(buildRows({ positions, cues: [buildCue('1')] }));
  expect(annotations.reviewLocations.map((location) => location.anchorId)).toEqual(['1']);
});

test('filters the cues of a shared standby by type', () => {
  const annotations = buildScriptAnnotations(
    buildRows({
      positions: [buildPosition('LQ 1', 1, 0.5), buildPosition('SQ 1', 1, 0.6)],
      cues: [buildCue('LQ 1'), buildCue('SQ 1', { type: 'sound' })],
    }),
  );
  const page = filterPageAnnotations(getPageAnnotations(annotations, 1), ['sound']);
  expect(page.standbys).toMatchObject([{ cues: [{ number: 'SQ 1' }] }]);
});
