import { createHash } from 'node:crypto';

/** Returns the UUIDv5 (RFC 9562) of `name` in the namespace `namespaceId`. */
export function deriveId(name: string, namespaceId: string): string {
  const namespaceBytes = Buffer.from(namespaceId.replaceAll('-', ''), 'hex');
  const bytes = createHash('sha1').update(namespaceBytes).update(name).digest();
  bytes.writeUInt8((bytes.readUInt8(6) & 0x0f) | 0x50, 6);
  bytes.writeUInt8((bytes.readUInt8(8) & 0x3f) | 0x80, 8);
  return formatUuid(bytes.toString('hex', 0, 16));
}

/** Inserts the hyphens into 32 hexadecimal digits. */
export function formatUuid(digits: string): string {
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
