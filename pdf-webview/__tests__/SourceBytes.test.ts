import { SourceBytes } from '../compose/SourceBytes';

const DATA_BYTES = 500_000;
const DATA = 'x'.repeat(DATA_BYTES);

function createPdf(dictionary: string): Buffer {
  const objects = [1, 2].map(
    (number) => `${number} 0 obj\n<<${dictionary}>>\nstream\n${DATA}\nendstream\nendobj\n`,
  );
  return Buffer.from(`%PDF-1.7\n${objects.join('')}trailer\n<<>>`);
}

async function readSource(file: Buffer): Promise<{ source: SourceBytes; readByteCount: number }> {
  let readByteCount = 0;
  const source = new SourceBytes('script.pdf', file.length, async (start, end) => {
    readByteCount += end - start;
    return file.subarray(start, end);
  });
  await source.readExceptImages();
  return { source, readByteCount };
}

const SCAN = createPdf(`/Subtype /Image /Length ${DATA_BYTES}`);

test('does not read the data of large images', async () => {
  expect((await readSource(SCAN)).readByteCount).toBeLessThan(SCAN.length / 100);
});

test('does not read the data of an image whose length is another object', async () => {
  const image = `%PDF-1.7\n1 0 obj\n<</Subtype/Image/Length 7 0 R>>\nstream\n${DATA}\nendstream\nendobj\n`;
  const body = `${image}7 0 obj\n${DATA_BYTES}\nendobj\n`;
  const table = `xref\n0 2\n0000000000 65535 f \n0000000009 00000 n \n7 1\n${String(image.length).padStart(10, '0')} 00000 n \n`;
  const file = Buffer.from(`${body}${table}trailer\n<<>>\nstartxref\n${body.length}\n%%EOF\n`);
  expect((await readSource(file)).readByteCount).toBeLessThan(file.length / 50);
});

test('reads everything between images', async () => {
  const { bytes } = (await readSource(SCAN)).source;
  const removeData = (text: string): string => text.replace(/stream\nx[x\0]+/g, '');
  expect(removeData(Buffer.from(bytes).toString())).toBe(removeData(SCAN.toString()));
});

test.each([
  ['is not an image', `/Length ${DATA_BYTES}`],
  ['refers to a missing length', `/Subtype /Image /Length ${DATA_BYTES} 0 R`],
  ['states a wrong length', `/Subtype /Image /Length ${DATA_BYTES + 1000}`],
])('reads a stream that %s', async (_condition, dictionary) => {
  const file = createPdf(dictionary);
  expect(file.equals((await readSource(file)).source.bytes)).toBe(true);
});

test('locates a large slice in the file', async () => {
  const { source } = await readSource(SCAN);
  const expectedRange = { path: 'script.pdf', offset: 60, length: DATA_BYTES };
  expect(source.findFileRange(source.bytes.slice(60, 60 + DATA_BYTES))).toEqual(expectedRange);
});
