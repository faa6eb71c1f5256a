import fc from 'fast-check';
import { formatDimensions, formatLength, METERS_PER_INCH, parseLength } from '../lengths';

const SEED = { seed: 4 };
const metersArbitrary = fc.double({ min: -200, max: 200, noNaN: true });

describe('parseLength', () => {
  test.each([
    ['9.5', 9.5],
    ['9,5', 9.5],
    [' 9.5m ', 9.5],
    ['9.5 Metres', 9.5],
    ['.5', 0.5],
    ['950 cm', 9.5],
    ['9500mm', 9.5],
    ['−1.5 m', -1.5],
    [`32'`, 9.7536],
    [`32'6"`, 9.906],
    [`32'6`, 9.906],
    [`32'-6"`, 9.906],
    [`32'6''`, 9.906],
    ['32’ 6”', 9.906],
    ['32 ft 6 in', 9.906],
    [`32' 6 1/2"`, 9.9187],
    ['32′ 6½″', 9.9187],
    ['18 inches', 0.4572],
  ])('reads %j as %d metres', (text, expectedMeters) => {
    expect(parseLength(text, 'm')).toBe(expectedMeters);
  });

  test('reads a number without a unit in the default unit', () => {
    expect(parseLength('32.5', 'ft')).toBe(9.906);
  });

  test.each(['', 'm', 'wide', '1.2.3', '10 x 8', '1/0', '1e3', '--1', `6" 32'`])('rejects %j', (text) => {
    expect(parseLength(text, 'm')).toBeNull();
  });

  test('returns null or a finite number for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...`0123456789.,/-'" mft½`) }), (text) => {
        expect(Number.isFinite(parseLength(text, 'ft') ?? 0)).toBe(true);
      }),
      SEED,
    );
  });

  test('reads every notation of feet and inches as the same length', () => {
    fc.assert(
      fc.property(fc.nat(600), fc.nat(11), (feet, inches) => {
        for (const text of [`${feet}'${inches}"`, `${feet}’ ${inches}”`, `${feet} ft ${inches} in`]) {
          expect(parseLength(text, 'm')).toBeCloseTo((feet * 12 + inches) * METERS_PER_INCH, 6);
        }
      }),
      SEED,
    );
  });

  test.each([
    ['m', 0.005],
    ['ft', METERS_PER_INCH / 8],
  ] as const)('reads a length formatted in %s to within its rounding', (unit, maxErrorMeters) => {
    fc.assert(
      fc.property(metersArbitrary, (meters) => {
        const errorMeters = Math.abs((parseLength(formatLength(meters, unit), unit) ?? NaN) - meters);
        expect(errorMeters).toBeLessThanOrEqual(maxErrorMeters + 1e-6);
      }),
      SEED,
    );
  });
});

describe('formatLength', () => {
  test.each([
    [9.5, 'm', '9.5 m'],
    [9.7536, 'ft', '32′'],
    [9.9187, 'ft', '32′ 6½″'],
    [0.1524, 'ft', '6″'],
    [0.3047, 'ft', '1′'],
  ] as const)('formats %d metres in %s as %s', (meters, unit, expectedText) => {
    expect(formatLength(meters, unit)).toBe(expectedText);
  });
});

test('formatDimensions names metres once', () => {
  expect(formatDimensions(10, 7, 'm')).toBe('10 × 7 m');
});
