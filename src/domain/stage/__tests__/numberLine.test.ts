import fc from 'fast-check';
import type { NumberLine } from '../../entities';
import { getNumberLineLabel, listNumberLineTicks, snapToNumberLine } from '../numberLine';

const SEED = { seed: 4 };
const METER_LINE: NumberLine = { zeroX: 0, spacing: 1, labelStep: 1, labelStyle: 'signed', visible: true };
const numberLineArbitrary = fc
  .record({
    spacingCentimeters: fc.integer({ min: 5, max: 500 }),
    labelStep: fc.integer({ min: 1, max: 100 }),
  })
  .map(({ spacingCentimeters, labelStep }) => ({
    ...METER_LINE,
    spacing: spacingCentimeters / 100,
    labelStep,
  }));

function listLabels(stageWidth: number, fields: Partial<NumberLine>, minDistance = 0): (string | null)[] {
  return listNumberLineTicks(stageWidth, { ...METER_LINE, ...fields }, minDistance).map((tick) => tick.label);
}

test('an 8 m stage with 1 m spacing is labelled −4 to 4', () => {
  expect(listLabels(8, {})).toEqual(['−4', '−3', '−2', '−1', '0', '1', '2', '3', '4']);
});

test('mirrored labels count outward on both sides', () => {
  expect(listLabels(4, { labelStyle: 'mirrored', labelStep: 2 })).toEqual(['4', '2', '0', '2', '4']);
});

test('moving zero shifts the labels', () => {
  expect(listLabels(4, { zeroX: -2 })).toEqual(['0', '1', '2', '3', '4']);
});

test('marks on the stage edges survive floating-point error', () => {
  expect(listLabels(0.6, { spacing: 0.1 })).toHaveLength(7);
});

test('crowded labels are thinned around zero', () => {
  expect(listLabels(6, {}, 1.5)).toEqual([null, '−2', null, '0', null, '2', null]);
});

test('halves round away from zero', () => {
  expect([-1.5, -0.5, 0.5, 1.5].map((x) => getNumberLineLabel(x, METER_LINE))).toEqual([-2, -1, 1, 2]);
});

test('snapping finds the nearest division of a spacing', () => {
  expect(snapToNumberLine(1.2, { ...METER_LINE, zeroX: 0.5 }, 4)).toBe(1.25);
});

test('positions mirrored about zero have opposite labels', () => {
  fc.assert(
    fc.property(
      numberLineArbitrary,
      fc.integer({ min: -500, max: 500 }),
      fc.nat(400),
      (line, zeroCentimeters, quarterCount) => {
        const numberLine = { ...line, zeroX: zeroCentimeters / 100 };
        const distance = (quarterCount * line.spacing) / 4;
        const leftLabel = getNumberLineLabel(numberLine.zeroX + distance, numberLine);
        const rightLabel = getNumberLineLabel(numberLine.zeroX - distance, numberLine);
        expect(leftLabel + rightLabel).toBe(0);
      },
    ),
    SEED,
  );
});

test('a centred mirrored line reads the same from both wings', () => {
  fc.assert(
    fc.property(
      numberLineArbitrary,
      fc.integer({ min: 1, max: 200 }),
      fc.nat(10),
      (line, stageWidth, minDistance) => {
        const labels = listLabels(stageWidth, { ...line, labelStyle: 'mirrored' }, minDistance);
        expect(labels).toEqual([...labels].reverse());
      },
    ),
    SEED,
  );
});
