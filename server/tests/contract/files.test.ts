import { beforeEach, expect, test } from 'vitest';
import { MAX_CHUNK_BYTES } from '../../src/schemas/files.js';
import {
  addCollaborator,
  createCompany,
  getOutcome,
  pullProduction,
  readBody,
  sendRequest,
  type Client,
  type Company,
} from '../support/client.js';
import { describeContract } from '../support/contract.js';
import { buildFile, requestDownload, sendChunk, uploadFile } from '../support/uploads.js';

const JPEG_SIGNATURE = Buffer.from('ffd8ffe0', 'hex');
const PNG_SIGNATURE = Buffer.from(
  `89504e470d0a1a0a0000000d49484452${'00'.repeat(17)}0000000049444154`,
  'hex',
);
const MEBIBYTE = 1024 * 1024;

describeContract('files', (server) => {
  let company: Company;
  let owner: Client;
  let productionId: string;

  beforeEach(async () => {
    company = await createCompany(server);
    ({ owner, productionId } = company);
  });

  test('a file sent in several chunks downloads intact', async () => {
    const file = await uploadFile(owner, buildFile(productionId, 2.5 * MAX_CHUNK_BYTES));
    expect((await readBody<Buffer>(requestDownload(owner, file))).equals(file.bytes)).toBe(true);
  });

  test.each([
    ['image/jpeg', JPEG_SIGNATURE],
    ['image/png', PNG_SIGNATURE],
    ['application/pdf', Buffer.from('leading text\n%PDF-1.4')],
  ])('the content shows that a file is %s', async (contentType, signature) => {
    const file = await uploadFile(owner, buildFile(productionId, 100, signature));
    expect((await requestDownload(owner, file)).type).toBe(contentType);
  });

  test('completion reaches other devices in the next pull', async () => {
    const { cursor } = await pullProduction(owner, productionId);
    const { fileKey, totalBytes, md5 } = await uploadFile(owner, buildFile(productionId));
    expect((await pullProduction(owner, productionId, cursor)).files).toEqual([
      { fileKey, totalBytes, md5, contentType: 'application/pdf' },
    ]);
  });

  test('an incomplete file is neither listed nor downloadable', async () => {
    const file = buildFile(productionId);
    await readBody(sendChunk(owner, file, 0, 400));
    expect((await pullProduction(owner, productionId)).files).toEqual([]);
    expect(await getOutcome(requestDownload(owner, file))).toBe('file_not_found');
  });

  test.each([0, 800])('a chunk at the wrong offset %i returns where to resume', async (offset) => {
    const file = buildFile(productionId);
    await readBody(sendChunk(owner, file, 0, 400));
    expect(await readBody(sendChunk(owner, file, offset, 100))).toEqual({
      fileKey: file.fileKey,
      receivedBytes: 400,
      isComplete: false,
    });
  });

  test('a last chunk can be repeated after a lost response', async () => {
    const file = await uploadFile(owner, buildFile(productionId));
    expect(await readBody(sendChunk(owner, file))).toMatchObject({ receivedBytes: 1000, isComplete: true });
  });

  test('two devices can send the same file at once', async () => {
    const file = buildFile(productionId, 2 * MAX_CHUNK_BYTES);
    await Promise.all([uploadFile(owner, file), uploadFile(owner, file)]);
    expect((await readBody<Buffer>(requestDownload(owner, file))).equals(file.bytes)).toBe(true);
  });

  test('a wrong checksum discards the upload, so that it can start again', async () => {
    const file = buildFile(productionId);
    const damagedFile = { ...file, bytes: buildFile(productionId).bytes };
    expect(await getOutcome(sendChunk(owner, damagedFile))).toBe('checksum_mismatch');
    expect(await readBody(sendChunk(owner, file))).toMatchObject({ isComplete: true });
  });

  test('a key cannot be reused for other content', async () => {
    const { fileKey } = await uploadFile(owner, buildFile(productionId));
    expect(await getOutcome(sendChunk(owner, { ...buildFile(productionId), fileKey }))).toBe(
      'file_key_conflict',
    );
  });

  test('a GIF is refused with 415', async () => {
    expect((await sendChunk(owner, buildFile(productionId, 1000, Buffer.from('GIF89a')))).status).toBe(415);
  });

  test('a file over 50 MiB is refused with its first chunk', async () => {
    const file = { ...buildFile(productionId), totalBytes: 50 * MEBIBYTE + 1 };
    expect(await getOutcome(sendChunk(owner, file))).toBe('file_too_large');
  });

  test('an image over 20 MiB is refused', async () => {
    const file = buildFile(productionId, 20 * MEBIBYTE + 1, JPEG_SIGNATURE);
    await expect(uploadFile(owner, file)).rejects.toThrow('file_too_large');
  });

  test('a chunk over 1 MiB is refused', async () => {
    const file = buildFile(productionId, 2 * MAX_CHUNK_BYTES);
    expect(await getOutcome(sendChunk(owner, file, 0, MAX_CHUNK_BYTES + 1))).toBe('request_too_large');
  });

  test('a chunk that ends past totalBytes is refused', async () => {
    expect(await getOutcome(sendChunk(owner, { ...buildFile(productionId), totalBytes: 999 }))).toBe(
      'invalid_request',
    );
  });

  test('a key that is not a UUID is refused', async () => {
    expect(await getOutcome(sendChunk(owner, { ...buildFile(productionId), fileKey: '../script.pdf' }))).toBe(
      'invalid_request',
    );
  });

  test('membership is checked on every chunk', async () => {
    const editor = await addCollaborator(server, company, 'editor');
    const file = buildFile(productionId);
    await readBody(sendChunk(editor, file, 0, 400));
    await readBody(sendRequest(owner, 'delete', editor.memberPath));
    expect(await getOutcome(sendChunk(editor, file, 400))).toBe('membership_removed');
  });

  test('a download resumes from a byte offset', async () => {
    const file = await uploadFile(owner, buildFile(productionId));
    const response = await requestDownload(owner, file)
      .set('Range', 'bytes=600-')
      .expect(206)
      .expect('Content-Range', 'bytes 600-999/1000');
    expect(response.body).toEqual(file.bytes.subarray(600));
  });

  test('a range past the end is refused', async () => {
    const file = await uploadFile(owner, buildFile(productionId));
    expect(await getOutcome(requestDownload(owner, file).set('Range', 'bytes=1000-'))).toBe(
      'range_not_satisfiable',
    );
  });
});
