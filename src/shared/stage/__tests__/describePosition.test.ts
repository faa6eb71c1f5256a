import type { NumberLine } from '../../../domain/entities';
import { describePosition } from '../describePosition';

const METER_LINE: NumberLine = { zeroX: 0, spacing: 1, labelStep: 1, labelStyle: 'signed', visible: true };

test.each([
  [2.3, 2.58, '2¼ stage left · 2.6 m upstage'],
  [-0.5, 1, '½ stage right · 1 m upstage'],
  [0.1, 0, 'Centre · downstage edge'],
])('describes (%d, %d) as "%s"', (x, y, expectedText) => {
  expect(describePosition({ x, y }, METER_LINE, 'm')).toBe(expectedText);
});

test('applies the label step and the unit', () => {
  const numberLine = { ...METER_LINE, spacing: 0.6096, labelStep: 2 };
  expect(describePosition({ x: 0.762, y: 2.6 }, numberLine, 'ft')).toBe('2½ stage left · 8′ 6″ upstage');
});
