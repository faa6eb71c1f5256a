import { CueListError } from '../CueListError';
import { parseCueList } from '../parseCueList';
import type { CueListFile, ImportedCue } from '../types';

export function parseText(text: string): CueListFile {
  return parseCueList(new TextEncoder().encode(text));
}

/** The cues of the file's first list. */
export function parseLines(...lines: string[]): ImportedCue[] {
  return parseText(lines.join('\n')).lists[0]!.cues;
}

/** Returns the code and details of the `CueListError` that `operation` throws, or null if it throws none. */
export function captureError(operation: () => unknown): object | null {
  try {
    operation();
    return null;
  } catch (error) {
    if (error instanceof CueListError) return { code: error.code, ...error.details };
    throw error;
  }
}
