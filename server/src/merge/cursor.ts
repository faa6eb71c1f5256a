import { formatUuid } from './derivedId.js';

export const NONCE_BYTE_COUNT = 8;
const ID_BYTE_COUNT = 16;
const VERSION_BYTE_COUNT = 6;

/** A position in one production's history. */
export interface Cursor {
  productionId: string;
  version: number;
  /** In hexadecimal: the nonce of the commit that contains `version`. */
  nonce: string;
}

/** Returns 40 characters of base64url. */
export function encodeCursor({ productionId, version, nonce }: Cursor): string {
  const versionDigits = version.toString(16).padStart(VERSION_BYTE_COUNT * 2, '0');
  return Buffer.from(productionId.replaceAll('-', '') + versionDigits + nonce, 'hex').toString('base64url');
}

/** `text` holds cursors joined by commas, and has passed the request's schema. */
export function decodeCursors(text = ''): Cursor[] {
  return text
    .split(',')
    .filter(Boolean)
    .map((encodedCursor) => {
      const bytes = Buffer.from(encodedCursor, 'base64url');
      return {
        productionId: formatUuid(bytes.toString('hex', 0, ID_BYTE_COUNT)),
        version: bytes.readUIntBE(ID_BYTE_COUNT, VERSION_BYTE_COUNT),
        nonce: bytes.toString('hex', ID_BYTE_COUNT + VERSION_BYTE_COUNT),
      };
    });
}
