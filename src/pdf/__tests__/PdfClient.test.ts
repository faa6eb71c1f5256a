import { createNodeFileStorage } from '../../../dev/node/nodeFileStorage';
import { connectFakePdfHost, createFakePdf } from '../../../dev/testing/FakePdfHost';
import { createTemporaryDirectory } from '../../../dev/testing/temporaryDirectories';
import type { FileStorageAdapter } from '../../adapters/fileStorage';
import { INACTIVITY_TIMEOUT_MS, type HostConnection } from '../HostConnection';
import { PdfClient } from '../PdfClient';

const PATH = 'scripts/play';
const IMAGE_REQUEST = { path: PATH, page: 1, widthPixels: 800, variant: 'paper' } as const;
const PAGES = Array.from({ length: 20 }, (_value, index) => `Страница ${index + 1}`);

let fileStorage: FileStorageAdapter;

function createClient(startHost: (connection: HostConnection) => void = connectFakePdfHost): PdfClient {
  const client = new PdfClient(fileStorage);
  client.subscribeToConnection(() => {
    const connection = client.getConnection();
    if (connection) void Promise.resolve(connection).then(startHost);
  });
  return client;
}

beforeEach(async () => {
  fileStorage = createNodeFileStorage(createTemporaryDirectory());
  await fileStorage.write(PATH, createFakePdf({ pages: PAGES }));
});

afterEach(() => jest.useRealTimers());

test('returns the words of the requested page of a batch', async () => {
  const words = await createClient().getPageWords(PATH, 8);
  expect(words.map((word) => word.text)).toEqual(['Страница', '8']);
});

test('serves cached words after a restart without starting a WebView', async () => {
  const expectedPages = await createClient().getAllWords(PATH, PAGES.length);
  const client = createClient();
  expect(await client.getAllWords(PATH, PAGES.length)).toEqual(expectedPages);
  expect(client.getConnection()).toBeNull();
});

test('renders a page once for two simultaneous requests', async () => {
  const renderPage = jest.fn(({ outputPath }) => fileStorage.write(outputPath, 'image').then(() => null));
  const client = createClient((connection) => connectFakePdfHost(connection, { renderPage }));
  await Promise.all([client.renderPage(IMAGE_REQUEST), client.renderPage(IMAGE_REQUEST)]);
  expect(renderPage).toHaveBeenCalledTimes(1);
});

test('passes on the error code of the WebView', async () => {
  await fileStorage.write(PATH, createFakePdf({ pages: [], errorCode: 'password' }));
  await expect(createClient().inspect(PATH)).rejects.toMatchObject({ code: 'password' });
});

test('repeats a request in a new WebView when the first one terminates', async () => {
  const client = createClient((connection) =>
    connection.id === 1 ? connection.onTerminate() : connectFakePdfHost(connection),
  );
  await expect(client.inspect(PATH)).resolves.toMatchObject({ pageCount: PAGES.length });
});

test('fails a request that terminates two WebViews', async () => {
  const client = createClient((connection) => connection.onTerminate());
  await expect(client.inspect(PATH)).rejects.toMatchObject({ code: 'terminated' });
});

test('treats an unresponsive WebView as terminated', async () => {
  jest.useFakeTimers();
  const result = createClient(() => {}).call('inspect', { path: PATH });
  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({ code: 'terminated' });
});

test('aborts the handler of an aborted call', async () => {
  const controller = new AbortController();
  let handlerSignal: AbortSignal | undefined;
  const closeDocument = async (_params: unknown, { signal }: { signal: AbortSignal }) => {
    handlerSignal = signal;
    controller.abort();
    return null;
  };
  const client = createClient((connection) => connectFakePdfHost(connection, { closeDocument }));
  await expect(
    client.call('closeDocument', { path: PATH }, { signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'aborted' });
  expect(handlerSignal?.aborted).toBe(true);
});

test('deleteCache removes the rendered pages', async () => {
  const client = createClient();
  const image = await client.renderPage(IMAGE_REQUEST);
  await client.deleteCache(PATH);
  expect(await fileStorage.getSize(image.path)).toBeNull();
});

test('aborts a running request when the client is disabled', async () => {
  const client = createClient(() => client.setIsEnabled(false));
  await expect(client.inspect(PATH)).rejects.toMatchObject({ code: 'aborted' });
});
