import { randomBytes } from 'node:crypto';
import { listRows } from '../../src/database/visibleRows';
import type { RowChange } from '../../src/domain/entities';
import { createId } from '../../src/domain/ids';
import { waitUntil } from '../stack/waitUntil';
import type { TestDevice } from '../testing/TestDevice';

export function buildPerformer(name: string): RowChange {
  return {
    entity: 'performer',
    id: createId(),
    op: 'create',
    fields: { name, label: 'P', color: '#aa3355' },
  };
}

export function buildPerformers(performerCount: number): RowChange[] {
  return Array.from({ length: performerCount }, (_, index) => buildPerformer(`Performer ${index}`));
}

export async function addPerformer(device: TestDevice, productionId: string, name: string): Promise<string> {
  const change = buildPerformer(name);
  await device.commitChanges(productionId, change);
  return change.id;
}

export function renamePerformer(
  device: TestDevice,
  productionId: string,
  id: string,
  name: string,
): Promise<void> {
  return device.commitChanges(productionId, { entity: 'performer', id, op: 'update', fields: { name } });
}

export async function listNames(device: TestDevice, productionId: string): Promise<string[]> {
  return (await listRows(device.store, 'performer', productionId)).map((performer) => performer.name).sort();
}

export function waitForName(device: TestDevice, productionId: string, name: string): Promise<boolean> {
  return waitUntil(
    `${name} arrives`,
    async () => (await listNames(device, productionId)).includes(name),
    20_000,
  );
}

/** Adds strokes of about 60 kB each, so that 20 of them fill a page of a pull. */
export function addLongStrokes(device: TestDevice, productionId: string, strokeCount: number): Promise<void> {
  const chartId = createId();
  const chart = { orderKey: 'a0', title: '', sceneTitle: '', countStart: null, countEnd: null };
  const points = Array<number>(3150).fill(1 / 3);
  const fields = {
    chartId,
    kind: 'freehand',
    subjectId: null,
    points,
    color: '#112233',
    width: 2,
    authorId: null,
  } as const;
  return device.commitChanges(
    productionId,
    { entity: 'chart', id: chartId, op: 'create', fields: chart },
    ...Array.from({ length: strokeCount }, (): RowChange => ({
      entity: 'stroke',
      id: createId(),
      op: 'create',
      fields,
    })),
  );
}

/** Random bytes behind a PDF signature, which is all that the server checks. */
export function createPdfBytes(byteCount = 1000): Buffer {
  const bytes = randomBytes(byteCount);
  bytes.write('%PDF-1.7\n');
  return bytes;
}

/** Imports `content` as the current script. */
export async function addScript(
  device: TestDevice,
  productionId: string,
  content: Uint8Array | string = createPdfBytes(),
): Promise<{ fileKey: string; scriptFileId: string }> {
  const fileKey = await device.importFile(productionId, content);
  const scriptFileId = createId();
  const fields = { fileKey, fileName: 'script.pdf', pageCount: 1, pageLabels: null, uploadedAt: Date.now() };
  await device.commitChanges(
    productionId,
    { entity: 'scriptFile', id: scriptFileId, op: 'create', fields },
    { entity: 'production', id: productionId, op: 'update', fields: { currentScriptFileId: scriptFileId } },
  );
  return { fileKey, scriptFileId };
}

/** Resolves when the socket is connected and the device has synced. */
export async function startEngine({ session: { syncEngine } }: TestDevice): Promise<void> {
  syncEngine.start();
  await waitUntil('the socket is connected', () => syncEngine.status.getState().isRealtimeConnected);
  await syncEngine.syncNow();
}
