import { createNodeFileStorage } from '../../../../dev/node/nodeFileStorage';
import { createTemporaryDirectory } from '../../../../dev/testing/temporaryDirectories';
import type { TranscodeOptions } from '../../../adapters/imageProcessor';
import { LIMITS } from '../../../domain/limits';
import { copyPickedFile, prepareImage } from '../prepareImage';

const SOURCE_PATH = 'cache/source';

function createPngHeader(width: number, height: number): Buffer {
  const header = Buffer.from('89504e470d0a1a0a0000000d494844520000000000000000', 'hex');
  header.writeUInt32BE(width, 16);
  header.writeUInt32BE(height, 20);
  return header;
}

/** A 200 × 100 JPEG header that follows `segmentCount` metadata segments of 64 KB. */
function createJpegHeader(segmentCount: number): Buffer {
  const segment = Buffer.concat([Buffer.from('ffe1ffff', 'hex'), Buffer.alloc(0xffff - 2)]);
  return Buffer.concat([
    Buffer.from('ffd8', 'hex'),
    ...Array(segmentCount).fill(segment),
    Buffer.from('ffc0001108006400c8', 'hex'),
  ]);
}

async function createAdapters(
  sourceBytes: Uint8Array,
  getOutputByteCount = (_options: TranscodeOptions) => 1,
) {
  const fileStorage = createNodeFileStorage(createTemporaryDirectory());
  await fileStorage.write(SOURCE_PATH, sourceBytes);
  const transcodeImage = jest.fn(async (options: TranscodeOptions) => {
    await fileStorage.write(options.outputPath, new Uint8Array(getOutputByteCount(options)));
    return { width: options.maxSidePixels, height: 1 };
  });
  return { fileStorage, imageProcessor: { transcodeImage } };
}

test('a file reported as over 20 MB is refused without being copied', async () => {
  const { fileStorage } = await createAdapters(new Uint8Array());
  const pickedFile = { uri: 'file:///missing', sizeBytes: LIMITS.imageBytes + 1 };

  await expect(copyPickedFile(fileStorage, pickedFile, 'cache/copy')).rejects.toMatchObject({
    reason: 'tooManyBytes',
  });
});

test('a file of unreported size is measured after it is copied', async () => {
  const { fileStorage } = await createAdapters(new Uint8Array(LIMITS.imageBytes + 1));
  const pickedFile = { uri: await fileStorage.getUri(SOURCE_PATH), sizeBytes: null };

  await expect(copyPickedFile(fileStorage, pickedFile, 'cache/copy')).rejects.toMatchObject({
    reason: 'tooManyBytes',
  });
});

test('an image over 100 megapixels is refused without being decoded', async () => {
  const adapters = await createAdapters(createPngHeader(10_001, 10_000));

  await expect(prepareImage(adapters, SOURCE_PATH)).rejects.toMatchObject({ reason: 'tooManyPixels' });
  expect(adapters.imageProcessor.transcodeImage).not.toHaveBeenCalled();
});

test('a GIF is refused by name', async () => {
  const adapters = await createAdapters(Buffer.from('GIF89a\x10\0\x10\0'));

  await expect(prepareImage(adapters, SOURCE_PATH)).rejects.toMatchObject({
    reason: 'unsupportedFormat',
    formatName: 'GIF',
  });
});

test('an empty file is of unknown format', async () => {
  await expect(prepareImage(await createAdapters(new Uint8Array()), SOURCE_PATH)).rejects.toMatchObject({
    reason: 'unknownFormat',
  });
});

test('a PNG that cannot be decoded is reported as damaged', async () => {
  const adapters = await createAdapters(createPngHeader(100, 100));
  adapters.imageProcessor.transcodeImage.mockRejectedValue(new Error('decode failed'));

  await expect(prepareImage(adapters, SOURCE_PATH)).rejects.toMatchObject({
    reason: 'damaged',
    formatName: 'PNG',
  });
});

test('a PNG stays a PNG, which keeps its transparency', async () => {
  const adapters = await createAdapters(createPngHeader(100, 100));

  await prepareImage(adapters, SOURCE_PATH);

  expect(adapters.imageProcessor.transcodeImage).toHaveBeenCalledWith(
    expect.objectContaining({ format: 'png' }),
  );
});

test('a JPEG with a megabyte of metadata before its dimensions is accepted', async () => {
  await expect(prepareImage(await createAdapters(createJpegHeader(16)), SOURCE_PATH)).resolves.toMatchObject({
    path: `${SOURCE_PATH}.jpeg`,
  });
});

test('an output over 20 MB is written again at a smaller size', async () => {
  const adapters = await createAdapters(createPngHeader(5000, 5000), ({ maxSidePixels }) =>
    maxSidePixels === 4096 ? LIMITS.imageBytes + 1 : 1,
  );

  await expect(prepareImage(adapters, SOURCE_PATH)).resolves.toMatchObject({ width: 3072 });
});
