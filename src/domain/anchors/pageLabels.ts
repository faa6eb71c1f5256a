import type { ScriptFile } from '../entities';

type LabelledPages = Pick<ScriptFile, 'pageCount' | 'pageLabels'>;

/** Returns the script's own label for the 1-based `page`, such as "ii" or "12A", or else its number. */
export function getPageLabel({ pageLabels }: Pick<ScriptFile, 'pageLabels'>, page: number): string {
  return pageLabels?.[page - 1] || String(page);
}

function normalizePageLabel(label: string): string {
  return label.replace(/\s+/g, '').toLowerCase();
}

/** Returns the first page labelled `text`, or else the page with that 1-based number, or else null. */
export function findPageByLabel({ pageCount, pageLabels }: LabelledPages, text: string): number | null {
  const label = normalizePageLabel(text);
  if (label === '') return null;
  const labelIndex = pageLabels?.findIndex((pageLabel) => normalizePageLabel(pageLabel) === label) ?? -1;
  if (labelIndex >= 0) return labelIndex + 1;
  const page = /^\d+$/.test(label) ? Number(label) : 0;
  return page >= 1 && page <= pageCount ? page : null;
}
