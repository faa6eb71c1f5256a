import type { Readable } from 'node:stream';

export interface FileLocation {
  productionId: string;
  key: string;
}

/** Byte offsets; `end` is inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileStorage {
  /** Returns 0 for a missing file. */
  getSize(file: FileLocation): Promise<number>;
  /** Replaces everything from `offset` on with `bytes`, durably. */
  write(file: FileLocation, offset: number, bytes: Uint8Array): Promise<void>;
  openReadStream(file: FileLocation, range?: ByteRange): Readable;
  delete(file: FileLocation): Promise<void>;
  listProductionIds(): Promise<string[]>;
  deleteByProduction(productionId: string): Promise<void>;
}
