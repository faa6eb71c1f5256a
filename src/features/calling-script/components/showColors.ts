/** Darker than the app's own colours, for a booth in a blackout. */
export const SHOW_COLORS = {
  background: '#000000',
  panel: '#0b0d10',
  nextButton: '#3b1764',
  nextLabel: '#e9d5ff',
} as const;
