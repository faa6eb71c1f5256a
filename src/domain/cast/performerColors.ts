/** Light enough to read on the dark floor, and ordered so that neighbours differ most. */
export const PERFORMER_COLORS = {
  red: '#f87171',
  blue: '#60a5fa',
  yellow: '#fbbf24',
  green: '#34d399',
  lilac: '#c4b5fd',
  orange: '#fb923c',
  cyan: '#67e8f9',
  pink: '#f9a8d4',
  lime: '#bef264',
  magenta: '#e879f9',
  sand: '#d6b98c',
  white: '#e5e7eb',
} as const;

export type PerformerColorName = keyof typeof PERFORMER_COLORS;

/** Returns the first of the colours that occur least often in `usedColors`. */
export function suggestColor(usedColors: readonly string[]): string {
  const palette: string[] = Object.values(PERFORMER_COLORS);
  const useCounts = palette.map((color) => usedColors.filter((usedColor) => usedColor === color).length);
  return palette[useCounts.indexOf(Math.min(...useCounts))]!;
}
