/** Builds the comma-separated list that the API takes. */
export function joinCursors(cursors: Iterable<string | null>): string {
  return [...cursors].filter((cursor) => cursor !== null).join(',');
}
