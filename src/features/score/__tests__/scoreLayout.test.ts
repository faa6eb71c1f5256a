import { getGridMetrics, getScoreLayout } from '../utils/scoreLayout';

const SMALL_PHONE = { width: 360, height: 640 };
const SELECTING = { hasSelection: true, hasPerformers: true, isCounting: false };

test('a row has room for two lines of text at 200%', () => {
  expect(getGridMetrics(false, 2).rowHeight).toBeGreaterThanOrEqual(2 * 16 * 2);
});

test('the grid stops growing above 200%', () => {
  expect(getGridMetrics(false, 3)).toEqual(getGridMetrics(false, 2));
});

test.each([
  [1, true],
  [2, false],
])('at font scale %d, hasNavigation is %s beside a selection on a small phone', (fontScale, expected) => {
  expect(getScoreLayout(SMALL_PHONE, fontScale, SELECTING).hasNavigation).toBe(expected);
});
