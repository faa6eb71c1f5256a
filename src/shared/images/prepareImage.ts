import { imageDimensionsFromData } from 'image-dimensions';
import type { FileStorageAdapter } from '../../adapters/fileStorage';
import type { Adapters } from '../../adapters/types';
import { LIMITS } from '../../domain/limits';
import type { Size } from '../../domain/stage/geometry';
import { ImageImportError } from './ImageImportError';

/** A JPEG or PNG within the limits, and its size in pixels. */
export interface PreparedImage extends Size {
  path: string;
}

type ImageHeader = NonNullable<ReturnType<typeof imageDimensionsFromData>>;

const HEADER_BYTE_COUNT = 256 * 1024;
/** Readers accept a PDF whose signature starts anywhere in this many bytes. */
const PDF_SIGNATURE_WINDOW_BYTES = 1024;
const JPEG_QUALITY = 0.9;
/** A photograph stored as PNG can exceed the byte limit at full size, but never at half. */
const OUTPUT_SIDES_PIXELS = [1, 0.75, 0.5].map((fraction) => LIMITS.imageSidePixels * fraction);

const FORMATS: Record<ImageHeader['type'], { name: string; outputFormat?: 'jpeg' | 'png' }> = {
  jpeg: { name: 'JPEG', outputFormat: 'jpeg' },
  png: { name: 'PNG', outputFormat: 'png' },
  heic: { name: 'HEIC', outputFormat: 'jpeg' },
  avif: { name: 'AVIF' },
  gif: { name: 'GIF' },
  webp: { name: 'WebP' },
};

/** Copies a picked file to `path`. A file whose reported size is over the limit is not copied. */
export async function copyPickedFile(
  fileStorage: FileStorageAdapter,
  { uri, sizeBytes }: { uri: string; sizeBytes: number | null },
  path: string,
): Promise<void> {
  if ((sizeBytes ?? 0) > LIMITS.imageBytes) throw new ImageImportError('tooManyBytes');
  await fileStorage.copyFromUri(uri, path);
  if (!(await isWithinByteLimit(fileStorage, path))) throw new ImageImportError('tooManyBytes');
}

export async function isPdfFile(fileStorage: FileStorageAdapter, path: string): Promise<boolean> {
  const bytes = await fileStorage.readBytes(path, 0, PDF_SIGNATURE_WINDOW_BYTES);
  return String.fromCharCode(...bytes).includes('%PDF-');
}

async function isWithinByteLimit(fileStorage: FileStorageAdapter, path: string): Promise<boolean> {
  return ((await fileStorage.getSize(path)) ?? 0) <= LIMITS.imageBytes;
}

export async function readImageHeader(fileStorage: FileStorageAdapter, path: string): Promise<ImageHeader> {
  const header =
    imageDimensionsFromData(await fileStorage.readBytes(path, 0, HEADER_BYTE_COUNT)) ??
    // A phone's JPEG can hold megabytes of metadata, such as a depth map, before its dimensions.
    imageDimensionsFromData(await fileStorage.readBytes(path, 0, (await fileStorage.getSize(path)) ?? 0));
  if (!header) throw new ImageImportError('unknownFormat');
  return header;
}

/** Checks the header, then writes the image to be stored beside `sourcePath`. Rejects with `ImageImportError`. */
export async function prepareImage(
  { fileStorage, imageProcessor }: Pick<Adapters, 'fileStorage' | 'imageProcessor'>,
  sourcePath: string,
): Promise<PreparedImage> {
  const header = await readImageHeader(fileStorage, sourcePath);
  const { name, outputFormat } = FORMATS[header.type];
  if (!outputFormat) throw new ImageImportError('unsupportedFormat', name);
  if (header.width * header.height > LIMITS.imagePixelCount) throw new ImageImportError('tooManyPixels');

  const outputPath = `${sourcePath}.${outputFormat}`;
  for (const maxSidePixels of OUTPUT_SIDES_PIXELS) {
    const size = await imageProcessor
      .transcodeImage({ sourcePath, outputPath, format: outputFormat, quality: JPEG_QUALITY, maxSidePixels })
      .catch((cause: unknown) => {
        // Not every device has a HEIC decoder, so that failure says nothing about the file.
        throw new ImageImportError(header.type === 'heic' ? 'unsupportedFormat' : 'damaged', name, { cause });
      });
    if (await isWithinByteLimit(fileStorage, outputPath)) return { path: outputPath, ...size };
  }
  throw new ImageImportError('tooManyBytes');
}
