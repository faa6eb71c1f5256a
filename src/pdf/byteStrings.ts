/** Below the argument limit of every engine. */
const CHARACTERS_PER_CALL = 8192;

// The work is left to built-in functions where possible, because Hermes interprets loops.

/** Maps each byte to the character with that code. */
export function decodeLatin1(bytes: Uint8Array): string {
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHARACTERS_PER_CALL) {
    parts.push(
      Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHARACTERS_PER_CALL)),
    );
  }
  return parts.join('');
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(decodeLatin1(bytes));
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const characters = atob(base64);
  const byteCount = characters.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index++) bytes[index] = characters.charCodeAt(index);
  return bytes;
}
