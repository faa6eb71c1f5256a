import fc from 'fast-check';
import { createOrderKey } from '../orderKeys';

test('keys sort in the order of any sequence of insertions', () => {
  const property = fc.property(fc.array(fc.nat(), { maxLength: 40 }), (insertions) => {
    const keys = [];
    for (const insertion of insertions) {
      const index = insertion % (keys.length + 1);
      keys.splice(index, 0, createOrderKey(keys[index - 1] ?? null, keys[index] ?? null));
    }
    expect([...new Set(keys)].sort()).toEqual(keys);
  });
  fc.assert(property, { seed: 1 });
});

test('two insertions between the same neighbours get different keys', () => {
  expect(createOrderKey('a0', 'a1')).not.toBe(createOrderKey('a0', 'a1'));
});

test('keys stay short over 5,000 appends', () => {
  let key = null;
  for (let index = 0; index < 5000; index++) key = createOrderKey(key, null);
  expect(key.length).toBeLessThan(16);
});
