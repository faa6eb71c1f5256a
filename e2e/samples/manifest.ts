import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Sample {
  /** Relative to the manifest. */
  file: string;
  path: string;
  expected: {
    outcome:
      'import' | 'reject-password' | 'reject-unreadable' | 'reject-unsupported-type' | 'not-an-import-input';
    pageCount?: number;
    pageLabels?: string[];
    hasTextLayer?: boolean;
    /** Width and height of the first pages, after rotation and crop. */
    displayedPageSizesPt?: [number, number][];
    /** `page` is 1-based. */
    sampleText?: { text: string; page: number };
    /** Of an image, after its EXIF orientation and before downscaling. */
    displayedWidth?: number;
    displayedHeight?: number;
  };
}

/** Lists the entries of the manifest in SAMPLE_DIRECTORY whose file name matches `pattern`. */
export function listSamples(pattern: RegExp): Sample[] {
  const directory = process.env.SAMPLE_DIRECTORY!;
  const entries = JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8')) as Omit<
    Sample,
    'path'
  >[];
  return entries
    .filter(({ file }) => pattern.test(file))
    .map((entry) => ({ ...entry, path: join(directory, entry.file) }));
}
