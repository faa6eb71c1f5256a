/** Maximum lengths in Unicode code points, by entity and field. A test compares them with the API's. */
export const TEXT_LIMITS = {
  production: { title: 120, venueNote: 200 },
  planShape: { text: 120 },
  performer: { name: 120, label: 4 },
  setItem: { name: 120 },
  chart: { title: 120, sceneTitle: 120 },
  scriptFile: { fileName: 255 },
  anchorPosition: { quoteText: 500 },
  cue: { number: 24, text: 500, standbyText: 500 },
  note: { text: 2000 },
  scoreSection: { title: 120 },
  scoreBar: { label: 40 },
  scoreCell: { text: 200 },
} as const;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const LIMITS = {
  scriptBytes: 50 * BYTES_PER_MEGABYTE,
  scriptPageCount: 2000,
  imageBytes: 20 * BYTES_PER_MEGABYTE,
  imagePixelCount: 100_000_000,
  imageSidePixels: 4096,
  cueListBytes: 20 * BYTES_PER_MEGABYTE,
  cueListCueCount: 10_000,
  minStageMeters: 1,
  maxStageMeters: 200,
  strokePointCount: 5000,
  sectionBarCount: 512,
  countsPerBar: 16,
} as const;
