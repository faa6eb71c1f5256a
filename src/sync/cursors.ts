/** Builds the comma-separated list that the API takes. Equal sets of cursors give equal lists. */
export function joinCursors(cursors: Iterable<string | null>): string {
  return [...cursors]
    .filter((cursor) => cursor !== null)
    .sort()
    .join(',');
}
