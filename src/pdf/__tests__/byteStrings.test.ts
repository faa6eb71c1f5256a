import { decodeBase64, encodeBase64 } from '../byteStrings';

const BYTES = Uint8Array.from({ length: 20_001 }, (_value, index) => index % 256);
const BASE64 = Buffer.from(BYTES).toString('base64');

test('encodes every byte value across chunk boundaries', () => {
  expect(encodeBase64(BYTES)).toBe(BASE64);
});

test('decodes every byte value', () => {
  expect(decodeBase64(BASE64)).toEqual(BYTES);
});
