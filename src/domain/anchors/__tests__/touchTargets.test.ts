import { buildPlacedCue } from '../../cues/__tests__/cueFixtures';
import type { MarginBox } from '../marginLayout';
import { layOutTouchTargets } from '../touchTargets';

const METRICS = {
  pageTop: 0,
  pageHeight: 500,
  top: 0,
  bottom: 500,
  gap: 2,
  flagHeight: 22,
  standbyCaptionHeight: 14,
  noteHeight: 24,
  chartHeight: 28,
};

function layOutCues(tops: number[]): MarginBox<unknown>[] {
  const cues = tops.map((top, index) => buildPlacedCue(String(index), 1, top));
  return layOutTouchTargets({ cues, standbys: [], notes: [], chartLinks: [] }, METRICS, 44).cues;
}

test('gives three cues on one line a full touch target each', () => {
  expect(layOutCues([0.5, 0.5, 0.5]).map((box) => box.height)).toEqual([44, 44, 44]);
});

test('keeps a long stack of flags near its words', () => {
  const [firstBox] = layOutCues(Array.from({ length: 10 }, () => 0.5));
  expect(firstBox!.height).toBeLessThan(44);
});

test('gives a lone flag a full touch target on a page with a long stack', () => {
  expect(layOutCues([...Array.from({ length: 10 }, () => 0.3), 0.9]).at(-1)!.height).toBe(44);
});
