import type { TFunction } from 'i18next';
import { getOrCreate } from '../../../domain/collections';
import { i18n } from '../../../i18n';

/** Translates each distinct text once. A large cast's tracks repeat a few thousand texts 100,000 times. */
export function createCachedTranslator(): TFunction {
  const texts = new Map<string, unknown>();
  const translate = (...parameters: Parameters<TFunction>): unknown =>
    getOrCreate(texts, JSON.stringify(parameters), () => i18n.t(...parameters));
  return translate as TFunction;
}
