/** `startxref` and its value lie within this many bytes of the end of a PDF. */
const TRAILER_SEARCH_BYTES = 1024;
/** A table for 200,000 objects. A longer distance to the end of the file means that the table comes first. */
const MAX_TABLE_BYTES = 4_000_000;

/** A subsection's header, "first count", or an entry, "offset generation type". */
const LINE_PATTERN = /(\d+) +\d+(?: ([fn]))?/g;

/**
 * Returns the byte offsets, by object number, in the cross-reference table that ends a PDF. The result
 * is empty for a cross-reference stream, and omits the objects of earlier revisions.
 */
export async function readObjectOffsets(
  sizeBytes: number,
  readText: (offset: number, maxLength: number) => Promise<string>,
): Promise<Map<number, number>> {
  const offsets = new Map<number, number>();
  const tail = await readText(Math.max(0, sizeBytes - TRAILER_SEARCH_BYTES), TRAILER_SEARCH_BYTES);
  const tableOffset = Number(/startxref\s+(\d+)\s+%%EOF[\s\0]*$/.exec(tail)?.[1] ?? sizeBytes);
  if (tableOffset >= sizeBytes || sizeBytes - tableOffset > MAX_TABLE_BYTES) return offsets;

  const table = /^\s*xref([\d\sfn]*)/.exec(await readText(tableOffset, MAX_TABLE_BYTES))?.[1] ?? '';
  let objectNumber = 0;
  for (const [, firstNumber, entryType] of table.matchAll(LINE_PATTERN)) {
    if (entryType === 'n') offsets.set(objectNumber, Number(firstNumber));
    objectNumber = entryType ? objectNumber + 1 : Number(firstNumber);
  }
  return offsets;
}
