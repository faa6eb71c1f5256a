import { FITTED_ZOOM, getDefaultZoom, scaleZoom, ZOOM_STEP, type ColumnConstraints } from '../scriptColumns';

/** 12 pt Courier on Letter paper, on a small phone. */
const LETTER_SCRIPT: ColumnConstraints = {
  viewWidth: 360,
  textWidth: 450,
  typeSize: 12,
  largestChartStyle: 'thumbnail',
  isShowMode: false,
};

test('opens a script fitted to the width if both margins would leave its type too small', () => {
  expect(getDefaultZoom(LETTER_SCRIPT)).toBe(FITTED_ZOOM);
});

test('opens a script of short lines with both margins', () => {
  expect(getDefaultZoom({ ...LETTER_SCRIPT, textWidth: 300 })).toBe('margins');
});

test('steps from both margins to exactly the fitted width', () => {
  expect(scaleZoom(LETTER_SCRIPT, 'margins', ZOOM_STEP)).toBe(FITTED_ZOOM);
});

test('steps from the fitted width back to both margins', () => {
  expect(scaleZoom(LETTER_SCRIPT, FITTED_ZOOM, 1 / ZOOM_STEP)).toBe('margins');
});
