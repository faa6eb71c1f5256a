import { generateKeyBetween } from 'fractional-indexing';

const JITTER_BIT_COUNT = 24;

/**
 * Returns a key strictly between two keys, where null is an open end. The key is picked by random
 * bisection so that offline devices inserting at the same index get different keys.
 */
export function createOrderKey(previousKey: string | null, nextKey: string | null): string {
  let lowerKey = previousKey;
  // Equal neighbours leave no room between them, so the new key follows both.
  let upperKey = nextKey === previousKey ? null : nextKey;
  if (lowerKey === null || upperKey === null) {
    // A whole step at the open end keeps appended keys short.
    const stepKey = generateKeyBetween(lowerKey, upperKey);
    [lowerKey, upperKey] =
      upperKey === null
        ? [stepKey, generateKeyBetween(stepKey, null)]
        : [generateKeyBetween(null, stepKey), stepKey];
  }
  for (let bitIndex = 0; bitIndex < JITTER_BIT_COUNT; bitIndex++) {
    const middleKey = generateKeyBetween(lowerKey, upperKey);
    if (Math.random() < 0.5) lowerKey = middleKey;
    else upperKey = middleKey;
  }
  return generateKeyBetween(lowerKey, upperKey);
}
