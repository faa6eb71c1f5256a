import fc from 'fast-check';
import { buildCue, buildPosition, buildRows } from '../../cues/__tests__/cueFixtures';
import { buildScriptAnnotations, getPageAnnotations } from '../../cues/scriptAnnotations';
import { layOutMargins, type MarginMetrics } from '../marginLayout';

const METRICS: MarginMetrics = {
  pageTop: 0,
  pageHeight: 500,
  top: 0,
  bottom: 500,
  gap: 2,
  flagHeight: 22,
  standbyCaptionHeight: 14,
  noteHeight: 20,
  chartHeight: 50,
};

function layOutCues(tops: number[]) {
  const positions = tops.map((top, index) => buildPosition(String(index), 1, top));
  const cues = tops.map((_, index) => buildCue(String(index), { orderKey: index }));
  return layOutMargins(
    getPageAnnotations(buildScriptAnnotations(buildRows({ positions, cues })), 1),
    METRICS,
  );
}

const topsArbitrary = fc.array(fc.double({ min: 0, max: 0.98, noNaN: true }), { maxLength: 30 });

test('centres a lone flag on the underline of its words', () => {
  expect(layOutCues([0.5]).cues).toMatchObject([{ targetY: 260, top: 249 }]);
});

test('spreads three flags on one line evenly around it', () => {
  expect(layOutCues([0.5, 0.5, 0.5]).cues.map((box) => box.top)).toEqual([225, 249, 273]);
});

test('reports the height that an overfull margin needs', () => {
  expect(layOutCues(Array(30).fill(0.5)).bottom).toBeGreaterThan(30 * METRICS.flagHeight);
});

test('never overlaps two boxes or leaves the range', () => {
  fc.assert(
    fc.property(topsArbitrary, (tops) => {
      const layout = layOutCues(tops);
      let freeY = METRICS.top;
      for (const box of [...layout.cues, ...layout.standbys].sort(
        (first, second) => first.top - second.top,
      )) {
        expect(box.top).toBeGreaterThanOrEqual(freeY - 1e-6);
        freeY = box.top + box.height;
      }
      expect(freeY).toBeLessThanOrEqual(layout.bottom + 1e-6);
    }),
    { seed: 1 },
  );
});

test('keeps flags in calling order', () => {
  fc.assert(
    fc.property(topsArbitrary, (tops) => {
      const flagTops = layOutCues(tops).cues.map((box) => box.top);
      expect(flagTops).toEqual([...flagTops].sort((first, second) => first - second));
    }),
    { seed: 1 },
  );
});
