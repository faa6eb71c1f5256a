import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type supertest from 'supertest';
import { MAX_CHUNK_BYTES } from '../../src/schemas/files.js';
import { readBody, sendRequest, type Requester } from './client.js';

export interface TestFile {
  productionId: string;
  fileKey: string;
  totalBytes: number;
  md5: string;
  bytes: Buffer;
}

const PDF_SIGNATURE = Buffer.from('%PDF-1.7\n');

export function buildFile(
  productionId: string,
  totalBytes = 1000,
  signature: Buffer = PDF_SIGNATURE,
): TestFile {
  const bytes = Buffer.concat([signature, randomBytes(totalBytes - signature.length)]);
  return {
    productionId,
    fileKey: randomUUID(),
    totalBytes,
    md5: createHash('md5').update(bytes).digest('hex'),
    bytes,
  };
}

export function sendChunk(
  requester: Requester,
  { bytes, ...fields }: TestFile,
  offset = 0,
  byteCount = MAX_CHUNK_BYTES,
): supertest.Test {
  return sendRequest(requester, 'post', '/files')
    .field({ ...fields, offset })
    .attach('chunk', bytes.subarray(offset, offset + byteCount), 'chunk');
}

export async function uploadFile(requester: Requester, file: TestFile): Promise<TestFile> {
  for (let offset = 0; offset < file.totalBytes; offset += MAX_CHUNK_BYTES)
    await readBody(sendChunk(requester, file, offset));
  return file;
}

export function requestDownload(requester: Requester, file: TestFile): supertest.Test {
  return sendRequest(requester, 'get', `/files/${file.fileKey}`).buffer();
}
