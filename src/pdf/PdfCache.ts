import type { FileStorageAdapter } from '../adapters/fileStorage';
import { BYTES_PER_MEGABYTE } from '../domain/limits';
import { decodeLatin1 } from './byteStrings';

const MAX_IMAGE_BYTES = 100 * BYTES_PER_MEGABYTE;

/** Plain ASCII, so that reading it needs no UTF-8 decoder, which is slow on Hermes. */
function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/**
 * The files derived from one PDF. They are under `cache/` followed by the PDF's own path,
 * so that whoever deletes a directory of PDFs can delete its cache by the same name.
 */
export class PdfCache {
  private readonly directory: string;
  /** Sizes in bytes by path, least recently used first. */
  private readonly imageSizes = new Map<string, number>();
  private hasListedImages = false;

  constructor(
    private readonly fileStorage: FileStorageAdapter,
    pdfPath: string,
    private readonly maxImageBytes: number = MAX_IMAGE_BYTES,
  ) {
    this.directory = `cache/${pdfPath}`;
  }

  /** Returns null if the entry is missing or was cut short. */
  async readJson<Value>(name: string): Promise<Value | null> {
    const path = `${this.directory}/${name}.json`;
    const size = await this.fileStorage.getSize(path);
    if (size === null) return null;
    try {
      return JSON.parse(decodeLatin1(await this.fileStorage.readBytes(path, 0, size))) as Value;
    } catch {
      return null;
    }
  }

  writeJson(name: string, value: unknown): Promise<void> {
    return this.fileStorage.write(`${this.directory}/${name}.json`, stringifyAsAscii(value));
  }

  /** Returns the image's path, or null if it is not cached. */
  async findImage(name: string): Promise<string | null> {
    const path = `${this.directory}/images/${name}`;
    const size = await this.fileStorage.getSize(path);
    if (size === null) return null;
    this.imageSizes.delete(path);
    this.imageSizes.set(path, size);
    return path;
  }

  /** Stores the file that `writeImage` writes, once it is complete, and evicts the least recently used. */
  async addImage(name: string, writeImage: (outputPath: string) => Promise<unknown>): Promise<string> {
    const { imageSizes } = this;
    if (!this.hasListedImages) await this.listStoredImages();
    const partialPath = `${this.directory}/partial-image`;
    const path = `${this.directory}/images/${name}`;
    await writeImage(partialPath);
    await this.fileStorage.move(partialPath, path);
    await this.findImage(name);

    let totalBytes = [...imageSizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [oldestPath, size] of imageSizes) {
      if (totalBytes <= this.maxImageBytes || oldestPath === path) break;
      imageSizes.delete(oldestPath);
      totalBytes -= size;
      await this.fileStorage.deleteFile(oldestPath);
    }
    return path;
  }

  clear(): Promise<void> {
    this.imageSizes.clear();
    return this.fileStorage.deleteDirectory(this.directory);
  }

  /** Adds the images of earlier sessions as the least recently used. Only eviction needs them. */
  private async listStoredImages(): Promise<void> {
    const storedSizes: [string, number][] = [];
    for (const name of await this.fileStorage.listDirectory(`${this.directory}/images`)) {
      const path = `${this.directory}/images/${name}`;
      storedSizes.push([path, (await this.fileStorage.getSize(path)) ?? 0]);
    }
    const sizes = [...storedSizes.filter(([path]) => !this.imageSizes.has(path)), ...this.imageSizes];
    this.imageSizes.clear();
    for (const [path, size] of sizes) this.imageSizes.set(path, size);
    this.hasListedImages = true;
  }
}
