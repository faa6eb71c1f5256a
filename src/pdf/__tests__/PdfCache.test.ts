import { createNodeFileStorage } from '../../../dev/node/nodeFileStorage';
import { createTemporaryDirectory } from '../../../dev/testing/temporaryDirectories';
import type { FileStorageAdapter } from '../../adapters/fileStorage';
import { PdfCache } from '../PdfCache';

const IMAGE_BYTES = 10;

let fileStorage: FileStorageAdapter;

const openCache = () => new PdfCache(fileStorage, 'play', 2 * IMAGE_BYTES);
const writeImage = (path: string) => fileStorage.write(path, new Uint8Array(IMAGE_BYTES));
const listImages = () => fileStorage.listDirectory('cache/play/images');

beforeEach(() => {
  fileStorage = createNodeFileStorage(createTemporaryDirectory());
});

test('evicts the least recently used image', async () => {
  const cache = openCache();
  await cache.addImage('a', writeImage);
  await cache.addImage('b', writeImage);
  await cache.findImage('a');
  await cache.addImage('c', writeImage);
  expect(await listImages()).toEqual(['a', 'c']);
});

test('counts the images of an earlier run towards the limit', async () => {
  for (const name of ['a', 'b', 'c']) await openCache().addImage(name, writeImage);
  expect(await listImages()).toHaveLength(2);
});

test('does not serve an image whose writing failed', async () => {
  const cache = openCache();
  const writePartially = (path: string) =>
    writeImage(path).then(() => Promise.reject(new Error('disk full')));
  await expect(cache.addImage('a', writePartially)).rejects.toThrow('disk full');
  expect(await cache.findImage('a')).toBeNull();
});

test('treats truncated JSON as missing', async () => {
  await fileStorage.write('cache/play/info.json', '{"pageCo');
  expect(await openCache().readJson('info')).toBeNull();
});
