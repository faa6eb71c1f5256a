/** Cross, downstage, upstage, stage left, stage right and centre. */
export const BLOCKING_SHORTHAND = ['X', 'DS', 'US', 'SL', 'SR', 'C'] as const;

/** UTF-16 indexes, as a text input reports them. */
interface TextRange {
  start: number;
  end: number;
}

/** Replaces `range` of `text` with `shorthand` as a word of its own. The returned cursor is after its space. */
export function insertShorthand(
  text: string,
  range: TextRange,
  shorthand: string,
): { text: string; cursor: number } {
  const before = text.slice(0, range.start);
  const after = text.slice(range.end).replace(/^ /, '');
  const head = `${before}${/[^\s(]$/.test(before) ? ' ' : ''}${shorthand} `;
  return { text: head + after, cursor: head.length };
}
