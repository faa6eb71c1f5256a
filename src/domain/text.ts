export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cuts `text` to `maxLength` code points, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

/** Cuts an edit to `maxLength` code points by shortening what it inserted, so that the text after the caret stays. */
export function truncateInsertion(previousText: string, nextText: string, maxLength: number): string {
  if (nextText.length <= maxLength) return nextText;
  const previous = Array.from(previousText);
  const next = Array.from(nextText);
  if (next.length <= maxLength) return nextText;
  const prefixLength = next.findIndex((character, index) => character !== previous[index]);
  const maxSuffixLength = prefixLength === -1 ? 0 : Math.min(previous.length - prefixLength, maxLength);
  let suffixLength = 0;
  while (suffixLength < maxSuffixLength && previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)) {
    suffixLength++;
  }
  return [...next.slice(0, maxLength - suffixLength), ...next.slice(next.length - suffixLength)].join('');
}

/** Folds case, accents and curly quotes, which a phone's keyboard types and imported text may lack. */
export function foldText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

/** For display only: zero-width spaces let `email` wrap before its dots and its at sign, instead of inside a word. */
export function addEmailBreakPoints(email: string): string {
  return email.replace(/[.@]/g, '\u200b$&');
}

export function splitSearchWords(searchText: string): string[] {
  return foldText(searchText).split(/\s+/).filter(Boolean);
}

/** Joins the parts that have text with middle dots: "Act 1 · Counts 9–16". */
export function joinParts(parts: readonly (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
