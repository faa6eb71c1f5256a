import { findPageByLabel } from '../anchors/pageLabels';
import { getOrCreate, groupBy } from '../collections';
import type { ScriptCue } from '../cues/callingOrder';
import { getCueKey } from '../cues/cueNumbers';
import type { Cue, CueType, ScriptFile } from '../entities';
import { CueListError } from './CueListError';
import type { ImportedCue } from './types';

type LabelledPages = Pick<ScriptFile, 'pageCount' | 'pageLabels'>;
type CueLabels = Pick<Cue, 'text' | 'standbyText' | 'isAutoFollow'>;

export interface CueAddition {
  kind: 'added';
  /** Unique within a plan. */
  key: string;
  cue: CueLabels & Pick<Cue, 'type' | 'number'>;
  /** Null if the file gives no page, or one that the script lacks. */
  page: number | null;
  pageLabel: string;
}

export interface CueUpdate {
  kind: 'relabelled';
  key: string;
  cue: ScriptCue;
  fields: Partial<CueLabels>;
  /** The file's page for a cue that is unplaced. Null for any other cue, which stays where it is. */
  page: number | null;
}

/** A cue of one of the file's types that the file lacks. */
export interface CueRemoval {
  kind: 'missing';
  key: string;
  cue: ScriptCue;
}

export type CueImportChange = CueAddition | CueUpdate | CueRemoval;

export interface CueImportPlan {
  added: CueAddition[];
  relabelled: CueUpdate[];
  missing: CueRemoval[];
  unchangedCount: number;
}

interface CueImportTarget {
  existingCues: readonly ScriptCue[];
  scriptFile: LabelledPages | null;
  /** The type of each cue whose file gives none. */
  defaultType: CueType;
}

/** Also finds a page that is written "p. 12", or "12.0" by a spreadsheet's number format. */
function findPage(scriptFile: LabelledPages, label: string): number | null {
  const normalizedLabel = label
    .normalize('NFKC')
    .replace(/^(?:page|pg|p)\.?\s*(?=\d)/i, '')
    .replace(/[.,]0+$/, '');
  return findPageByLabel(scriptFile, label) ?? findPageByLabel(scriptFile, normalizedLabel);
}

function isSameText(first: string, second: string): boolean {
  return first === second || first.replace(/\r\n?/g, '\n').trim() === second.trim();
}

/** An empty cell erases nothing: most desk cues have no label, although the book describes them. */
function pickChangedLabels(cue: Cue, { text, standbyText, isAutoFollow }: ImportedCue): Partial<CueLabels> {
  const fields: Partial<CueLabels> = {};
  if (text !== '' && !isSameText(cue.text, text)) fields.text = text;
  if (standbyText !== '' && !isSameText(cue.standbyText, standbyText)) fields.standbyText = standbyText;
  if (isAutoFollow !== null && isAutoFollow !== cue.isAutoFollow) fields.isAutoFollow = isAutoFollow;
  return fields;
}

/** Removes and returns the best of the cues that have the imported cue's number. */
function takeMatch(candidates: ScriptCue[], { text }: ImportedCue): ScriptCue | undefined {
  const sameTextIndex = candidates.findIndex((cue) => isSameText(cue.text, text));
  return candidates.splice(Math.max(0, sameTextIndex), 1)[0];
}

/**
 * Compares a file's cues with the production's, by type and normalised number. Throws `CueListError`
 * if the file repeats a number more often than the production does.
 */
export function planCueImport(
  importedCues: readonly ImportedCue[],
  { existingCues, scriptFile, defaultType }: CueImportTarget,
): CueImportPlan {
  const candidatesByKey = groupBy(existingCues, getCueKey);
  const rowNumbersByKey = new Map<string, number>();
  const pagesByLabel = new Map<string, number | null>();
  const importedTypes = new Set<CueType>();
  const matchedCues = new Set<ScriptCue>();
  const added: CueAddition[] = [];
  const relabelled: CueUpdate[] = [];

  for (const importedCue of importedCues) {
    const { rowNumber, number, text, standbyText, pageLabel } = importedCue;
    const type = importedCue.type ?? defaultType;
    const key = getCueKey({ type, number });
    const page = scriptFile && getOrCreate(pagesByLabel, pageLabel, () => findPage(scriptFile, pageLabel));
    const cue = takeMatch(candidatesByKey.get(key) ?? [], importedCue);
    const otherRowNumber = rowNumbersByKey.get(key);
    rowNumbersByKey.set(key, rowNumber);
    importedTypes.add(type);

    if (cue) {
      matchedCues.add(cue);
      const fields = pickChangedLabels(cue, importedCue);
      const newPage = cue.anchorId === null ? page : null;
      if (newPage !== null || Object.keys(fields).length > 0) {
        relabelled.push({ kind: 'relabelled', key: cue.id, cue, fields, page: newPage });
      }
    } else if (otherRowNumber === undefined) {
      const isAutoFollow = importedCue.isAutoFollow ?? false;
      added.push({
        kind: 'added',
        key,
        cue: { type, number, text, standbyText, isAutoFollow },
        page,
        pageLabel,
      });
    } else {
      throw new CueListError('duplicate_number', { rowNumber, otherRowNumber, value: number });
    }
  }

  const missing = existingCues
    .filter((cue) => importedTypes.has(cue.type) && !matchedCues.has(cue))
    .map((cue): CueRemoval => ({ kind: 'missing', key: `missing:${cue.id}`, cue }));
  return { added, relabelled, missing, unchangedCount: matchedCues.size - relabelled.length };
}
