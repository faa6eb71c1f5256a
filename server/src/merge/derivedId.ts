import { createHash } from 'node:crypto';

const PARENT_PREFIX_BYTE_COUNT = 4;

/**
 * Returns the UUIDv5 (RFC 9562) of `name` in the namespace `parentId`, with its first bytes replaced by
 * those of `parentId`. That keeps the rows of one parent adjacent in an index.
 */
export function deriveId(name: string, parentId: string): string {
  const namespaceBytes = Buffer.from(parentId.replaceAll('-', ''), 'hex');
  const bytes = createHash('sha1').update(namespaceBytes).update(name).digest();
  namespaceBytes.copy(bytes, 0, 0, PARENT_PREFIX_BYTE_COUNT);
  bytes.writeUInt8((bytes.readUInt8(6) & 0x0f) | 0x50, 6);
  bytes.writeUInt8((bytes.readUInt8(8) & 0x3f) | 0x80, 8);
  return formatUuid(bytes.toString('hex', 0, 16));
}

/** Inserts the hyphens into 32 hexadecimal digits. */
export function formatUuid(digits: string): string {
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
