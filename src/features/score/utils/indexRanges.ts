/** 0-based, with an exclusive end. */
export type IndexRange = [startIndex: number, endIndex: number];

/** An item and the React key of the view that shows it. */
interface Slot<Item> {
  key: number;
  item: Item;
}

export function sliceRange<Item>(items: Item[], [startIndex, endIndex]: IndexRange): Item[] {
  return items.slice(Math.max(0, startIndex), endIndex);
}

/**
 * Lists the items of `range` for recycling: an item that enters the range takes the key and the position of
 * the one that left it, so React updates that view and neither mounts nor moves any.
 */
export function listSlots<Item>(items: Item[], range: IndexRange): Slot<Item>[] {
  const [startIndex, endIndex] = range;
  return sliceRange(items, range)
    .map((item, offset) => ({ key: (Math.max(0, startIndex) + offset) % (endIndex - startIndex), item }))
    .sort((first, second) => first.key - second.key);
}
