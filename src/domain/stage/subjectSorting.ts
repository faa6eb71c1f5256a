import type { Performer, SetItem } from '../entities';
import { foldText } from '../text';

const PADDED_DIGIT_COUNT = 12;

/** Lower case, without accents, and with numbers zero-padded so that "D2" precedes "D10". */
function getSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

/** Returns a sorted copy. Keys are computed once because `Intl.Collator` on Hermes makes a native call per comparison. */
export function sortNaturally<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getSortKey(getText(item)) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);
}

/** By label, then name. The id breaks ties so that every device shows one order. */
export function sortPerformers(performers: readonly Performer[]): Performer[] {
  return sortNaturally(performers, ({ label, name, id }) => `${label}\t${name}\t${id}`);
}

/** Scenery before props, each by name. */
export function sortSetItems(setItems: readonly SetItem[]): SetItem[] {
  return sortNaturally(setItems, ({ kind, name, id }) => `${kind === 'scenery' ? 0 : 1}\t${name}\t${id}`);
}
