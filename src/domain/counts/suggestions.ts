const MAX_SUGGESTION_COUNT = 8;

/** Returns the distinct `moves` that contain `typedText` and differ from it, in their given order. */
export function suggestMoves(moves: string[], typedText: string): string[] {
  const query = typedText.trim().toLowerCase();
  return [...new Set(moves)]
    .filter((move) => move.toLowerCase().includes(query) && move !== typedText.trim())
    .slice(0, MAX_SUGGESTION_COUNT);
}
