import type { EntityFields } from '../entities';
import { TEXT_LIMITS } from '../limits';
import { truncateText } from '../text';
import { suggestColor } from './performerColors';
import { suggestLabel } from './performerLabels';

export type PerformerFields = EntityFields['performer'];

/** Guards against pasting a whole document by mistake. */
export const MAX_CAST_LIST_LENGTH = 300;

/** Bullets (U+F0B7 and U+F0A7 are Word's), check boxes, and numbering such as `1.`, `1)`, `(1)` or `1 -`. */
const LIST_MARKER_PATTERN =
  /^\s*(?:[•·◦▪■●○‣⁃*☐☑✓\uf0b7\uf0a7–—-]+\s*|\[[ x]?\]\s*|o\t|\(?\d+(?:[.):]|\s+[–-]\s|\t)\s*)+/;
/** Spreadsheet columns, a programme's dot leaders, or a spaced dash. */
const COLUMN_SEPARATOR_PATTERN = /\t|(?:\. ?){3,}|…+|\s[–—-]\s/;
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u2060\ufeff]/g;

function splitEntries(text: string): string[] {
  const lines = text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .split(/[\r\n\v\u2028\u2029]+/)
    .filter((line) => line.trim() !== '');
  // With several lines, a comma is part of a name, as in "Lane, a manservant".
  return lines.length === 1 ? lines[0]!.replace(LIST_MARKER_PATTERN, '').split(/[,;\t]/) : lines;
}

/** Joins a role and its actor as "Role (Actor)", and drops any further columns. */
function parseEntry(entry: string): string {
  const [role = '', actor] = entry
    .replace(LIST_MARKER_PATTERN, '')
    .split(COLUMN_SEPARATOR_PATTERN)
    .map((column) => column.replace(/\s+/g, ' ').replace(/^[ "]+|[ ",;]+$/g, ''))
    .filter((column) => /[\p{L}\p{N}]/u.test(column));
  const isHeading = !actor && role.endsWith(':');
  if (isHeading) return '';
  return truncateText(actor ? `${role.replace(/:$/, '')} (${actor})` : role, TEXT_LIMITS.performer.name);
}

/** Reads names from text with one on each line, or from one line separated by commas, semicolons or tabs. */
export function parseCastList(text: string): string[] {
  return splitEntries(text).map(parseEntry).filter(Boolean);
}

/** Trims `draft`, and replaces an empty label or colour with one that sets the performer apart from `others`. */
export function completePerformer(
  draft: PerformerFields,
  others: readonly PerformerFields[],
): PerformerFields {
  const usedLabels = others.map(({ label }) => label);
  const usedColors = others.map(({ color }) => color);
  return {
    name: draft.name.trim(),
    label: draft.label.trim() || suggestLabel(draft.name, usedLabels),
    color: draft.color || suggestColor(usedColors),
  };
}

/** Returns a performer for each name that is not yet in `cast`. */
export function buildNewPerformers(
  names: readonly string[],
  cast: readonly PerformerFields[],
): PerformerFields[] {
  const existingNames = new Set(cast.map(({ name }) => name.toLowerCase()));
  const performers = [...cast];
  for (const name of names) {
    if (existingNames.has(name.toLowerCase())) continue;
    performers.push(completePerformer({ name, label: '', color: '' }, performers));
  }
  return performers.slice(cast.length);
}
