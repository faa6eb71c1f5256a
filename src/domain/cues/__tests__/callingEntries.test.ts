import { listCallingEntries } from '../callingEntries';
import { buildScriptAnnotations, type ScriptRows } from '../scriptAnnotations';
import { buildCue, buildPosition, buildRows } from './cueFixtures';

const CHART_ROWS = {
  charts: [{ id: 'chart', title: '', number: 1 }],
  chartLinks: [{ id: 'link', chartId: 'chart', anchorId: 'link', scoreCellRange: null }],
};

function listEntries(rows: Partial<ScriptRows>) {
  return listCallingEntries(buildScriptAnnotations(buildRows(rows)).pages);
}

test('lists cues, notes and charts in reading order under their page', () => {
  const entries = listEntries({
    ...CHART_ROWS,
    positions: [buildPosition('1', 2, 0.2), buildPosition('note', 2, 0.1), buildPosition('link', 10, 0.5)],
    cues: [buildCue('1')],
    notes: [{ id: 'note', anchorId: 'note', text: 'X DS', authorId: null }],
  });
  expect(entries.map(({ kind, page }) => `${kind} ${page}`)).toEqual([
    'page 2',
    'note 2',
    'cue 2',
    'page 10',
    'chartLink 10',
  ]);
});

test('shows a chart in the row of the cue on its line', () => {
  const entries = listEntries({
    ...CHART_ROWS,
    positions: [buildPosition('1', 1, 0.5, 0.2), buildPosition('link', 1, 0.5, 0.6)],
    cues: [buildCue('1')],
  });
  expect(entries).toMatchObject([{ kind: 'page' }, { kind: 'cue', link: { id: 'link' } }]);
});
