import { createNodeFileStorage } from '../../../../dev/node/nodeFileStorage';
import { createTemporaryDirectory } from '../../../../dev/testing/temporaryDirectories';
import type { PrintJob } from '../../../adapters/printer';
import { createAbortError } from '../../../pdf/PdfError';
import { drawStamp, drawText, type Mark } from '../marks';
import { PRINT_TIMEOUT_MS, printDocument, type PrintServices } from '../printDocument';
import { getSheetGeometry, type PrintDocument } from '../sheets';

function createDocument(sheetCount: number, marks: Mark[] = []): PrintDocument {
  const sheet = { geometry: getSheetGeometry('a4', 'portrait'), label: 'Label', bookmarks: [], marks };
  return {
    productionTitle: 'Show',
    title: 'Charts',
    sheetCount,
    drawSheets: async (start, end) => Array(end - start).fill(sheet),
  };
}

/** `onPrint` runs before the printer writes its file. */
function setUp(onPrint: (jobCount: number) => unknown = () => {}) {
  const fileStorage = createNodeFileStorage(createTemporaryDirectory());
  const controller = new AbortController();
  const jobs: PrintJob[] = [];
  const fractions: number[] = [];
  const call = async (method: string, params: { outputPath: string }, options?: { signal: AbortSignal }) => {
    if (options?.signal.aborted) throw createAbortError();
    if (method === 'beginComposition') await fileStorage.write(params.outputPath, 'pdf');
  };
  const services: PrintServices = {
    fileStorage,
    pdf: { call } as unknown as PrintServices['pdf'],
    printer: {
      async printToFile(job) {
        await onPrint(jobs.push(job));
        await fileStorage.write(job.outputPath, 'batch');
      },
    },
  };
  const options = { outputDirectory: 'cache/job', fileName: 'book.pdf', signal: controller.signal };
  return {
    controller,
    jobs,
    fractions,
    listFiles: () => fileStorage.listDirectory('cache/job'),
    print: (document: PrintDocument) =>
      printDocument(document, services, { ...options, onProgress: (fraction) => fractions.push(fraction) }),
  };
}

test('leaves only the finished file', async () => {
  const { print, listFiles } = setUp();
  await print(createDocument(300));
  expect(await listFiles()).toEqual(['book.pdf']);
});

test('reports rising progress for each batch', async () => {
  const { print, jobs, fractions } = setUp();
  await print(createDocument(300));
  expect(new Set(fractions).size).toBe(jobs.length);
  expect(fractions).toEqual([...fractions].sort());
});

test('stops printing when cancelled', async () => {
  const { print, controller, jobs } = setUp(() => controller.abort());
  await expect(print(createDocument(2000))).rejects.toMatchObject({ code: 'aborted' });
  expect(jobs).toHaveLength(1);
});

test('deletes a batch that the printer finishes after a cancel', async () => {
  const { print, controller, listFiles } = setUp((jobCount) => jobCount === 2 && controller.abort());
  await expect(print(createDocument(2000))).rejects.toThrow();
  expect(await listFiles()).toEqual([]);
});

test('leaves no files when the printer fails', async () => {
  const { print, listFiles } = setUp((jobCount) => {
    if (jobCount === 2) throw new Error('disk full');
  });
  await expect(print(createDocument(300))).rejects.toThrow('disk full');
  expect(await listFiles()).toEqual([]);
});

test('fails if the printer never answers', async () => {
  jest.useFakeTimers();
  const { print } = setUp(() => new Promise(() => {}));
  const failure = expect(print(createDocument(1))).rejects.toThrow('timed out');
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
  jest.useRealTimers();
  await failure;
});

test('prints a stamp once however many batches place it', async () => {
  const { print, jobs } = setUp();
  const stamp = {
    box: { x: 0, y: 0, width: 40, height: 20 },
    marks: [drawText('MARKER', 0, 10, { size: 9 })],
  };
  await print(createDocument(300, [drawStamp(stamp, { x: 5, y: 5 })]));
  expect(jobs.flatMap(({ html }) => html.match(/>MARKER</g) ?? [])).toHaveLength(1);
});

test('escapes text for the print engine', async () => {
  const { print, jobs } = setUp();
  await print(createDocument(1, [drawText('<b>&"', 0, 10, { size: 9 })]));
  expect(jobs[0]!.html).toContain('>&lt;b&gt;&amp;&quot;<');
});
