import type { CueType } from '../entities';

/** One cue as a file states it. An empty text or a null flag means that the file does not say. */
export interface ImportedCue {
  /** 1-based, as a spreadsheet numbers it. */
  rowNumber: number;
  /** Null if the file has no type column and the number has no department prefix. */
  type: CueType | null;
  number: string;
  text: string;
  standbyText: string;
  isAutoFollow: boolean | null;
  pageLabel: string;
}

export interface ImportedCueList {
  /** The list's number on the desk. Empty for a spreadsheet. */
  number: string;
  label: string;
  cues: ImportedCue[];
}

export interface CueListFile {
  /** At least one, each with at least one cue. */
  lists: ImportedCueList[];
  /** The titles of the spreadsheet's columns that were not read. */
  ignoredColumnTitles: string[];
}
