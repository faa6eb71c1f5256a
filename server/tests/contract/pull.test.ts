import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { decodeCursors, encodeCursor } from '../../src/merge/cursor.js';
import type { Change, PullResponse } from '../../src/schemas/sync.js';
import { buildContent, buildCreate, buildDelete, buildUpdate } from '../support/changes.js';
import {
  applyChanges,
  createCompany,
  createProduction,
  getOutcome,
  listRows,
  pull,
  pullProduction,
  pullRow,
  pushForCodes,
  sendRequest,
  signUp,
  type Client,
} from '../support/client.js';
import { describeContract } from '../support/contract.js';

const SMALL_PAGE_BYTES = 16 * 1024;

function buildCharts(productionId: string, chartCount: number): Change[] {
  return Array.from({ length: chartCount }, () => buildCreate(productionId, 'chart'));
}

async function pullAllPages(client: Client, cursors = new Map<string, string>()): Promise<PullResponse[]> {
  const pages: PullResponse[] = [];
  do {
    const page = await pull(client, { since: [...cursors.values()].join(), maxBytes: SMALL_PAGE_BYTES });
    for (const { id, cursor } of page.productions) cursors.set(id, cursor);
    pages.push(page);
  } while (pages.at(-1)?.hasMore);
  return pages;
}

function listRowIds(pages: PullResponse[]): string[] {
  return pages.flatMap((page) => page.productions.flatMap(listRows)).map((row) => row.id);
}

function alterCursor(cursor: string, changes: object): string {
  return encodeCursor({ ...decodeCursors(cursor)[0]!, ...changes });
}

describeContract('pull', (server) => {
  test('a new account has nothing', async () => {
    expect(await pull(await signUp(server))).toMatchObject({
      productions: [],
      removedProductions: [],
      resetProductions: [],
      hasMore: false,
    });
  });

  test('every field of every entity comes back as it was pushed', async () => {
    const { owner, productionId, creation } = await createCompany(server);
    const content = Object.values(buildContent(productionId));
    await applyChanges(owner, content);
    expect(listRows(await pullProduction(owner, productionId))).toEqual(
      [creation, ...content].map(({ entity, entityId, fields, updatedAt }, index) => ({
        entity,
        id: entityId,
        version: index + 1,
        updatedAt,
        isDeleted: false,
        fields,
      })),
    );
  });

  test.each([0.1 + 0.2, Number.MIN_VALUE, Number.MAX_VALUE])(
    'unusual text and the number %d survive exactly',
    async (orderKey) => {
      const { owner, productionId } = await createCompany(server);
      const cue = buildCreate(productionId, 'cue', { text: '🎭 "уход" \\u0000 \'; --\n', orderKey });
      await applyChanges(owner, [cue]);
      expect((await pullRow(owner, cue))?.fields).toEqual(cue.fields);
    },
  );

  test('a first pull carries the role, the members and the files', async () => {
    const { owner, productionId } = await createCompany(server);
    expect(await pullProduction(owner, productionId)).toMatchObject({
      role: 'owner',
      members: [{ userId: owner.user.id, status: 'active' }],
      files: [],
    });
  });

  test('a pull with the latest cursor is empty', async () => {
    const { owner, productionId } = await createCompany(server);
    const { cursor } = await pullProduction(owner, productionId);
    expect(await pullProduction(owner, productionId, cursor)).toMatchObject({
      cursor,
      tables: [],
      members: null,
      files: null,
    });
  });

  test('a later pull holds only what changed', async () => {
    const { owner, productionId } = await createCompany(server);
    const content = buildContent(productionId);
    await applyChanges(owner, Object.values(content));
    const { cursor } = await pullProduction(owner, productionId);
    await applyChanges(owner, [buildUpdate(content.cue, { text: 'Blackout' })]);
    expect(await pullProduction(owner, productionId, cursor)).toMatchObject({
      tables: [{ entity: 'cue' }],
      members: null,
      files: null,
    });
  });

  test('a delete marks one row, keeps its content and does not cascade', async () => {
    const { owner, productionId } = await createCompany(server);
    const content = buildContent(productionId);
    await applyChanges(owner, [...Object.values(content), buildDelete(content.chart)]);
    const deletedRows = listRows(await pullProduction(owner, productionId)).filter((row) => row.isDeleted);
    expect(deletedRows).toMatchObject([{ id: content.chart.entityId, fields: content.chart.fields }]);
  });

  test('pages deliver each row of each production once', async () => {
    const { owner, productionId } = await createCompany(server);
    const other = await createProduction(owner);
    const charts = [...buildCharts(productionId, 250), ...buildCharts(other.productionId, 250)];
    await applyChanges(owner, charts);
    const pages = await pullAllPages(owner);
    expect(pages.length).toBeGreaterThan(2);
    expect(listRowIds(pages).sort()).toEqual(
      [productionId, other.productionId, ...charts.map((chart) => chart.entityId)].sort(),
    );
  });

  test('a page stays near 1 MiB by default', async () => {
    const { owner, productionId } = await createCompany(server);
    const chart = buildCreate(productionId, 'chart');
    const points = Array<number>(15_000).fill(1.234);
    const strokes = Array.from({ length: 20 }, () =>
      buildCreate(productionId, 'stroke', { chartId: chart.entityId, points }),
    );
    await applyChanges(owner, [chart, ...strokes]);
    const page = await pull(owner);
    expect(page.hasMore).toBe(true);
    expect(JSON.stringify(page).length).toBeLessThan(1.2 * 1024 * 1024);
  });

  test('the first page names the production even if it was renamed last', async () => {
    const { owner, productionId, creation } = await createCompany(server);
    await applyChanges(owner, buildCharts(productionId, 400));
    await applyChanges(owner, [buildUpdate(creation, { title: 'Renamed' })]);
    const [firstPage] = await pullAllPages(owner);
    expect(
      firstPage?.productions.flatMap(listRows).find((row) => row.entity === 'production')?.fields.title,
    ).toBe('Renamed');
  });

  test('a reader that pulls during simultaneous pushes misses no row', async () => {
    const { owner, productionId } = await createCompany(server);
    const batches = Array.from({ length: 24 }, () => buildCharts(productionId, 10));
    let isWriting = true;
    const writing = Promise.all(batches.map((batch) => applyChanges(owner, batch))).finally(
      () => (isWriting = false),
    );
    const cursors = new Map<string, string>();
    const pages: PullResponse[] = [];
    while (isWriting) pages.push(...(await pullAllPages(owner, cursors)));
    await writing;
    pages.push(...(await pullAllPages(owner, cursors)));
    expect(listRowIds(pages).sort()).toEqual(
      [productionId, ...batches.flat().map((chart) => chart.entityId)].sort(),
    );
  });

  test.each([
    ['an unknown nonce', { nonce: '0'.repeat(16) }],
    ['a version not yet issued', { version: 99 }],
  ])('a cursor with %s needs a reset, and nothing is pulled or pushed', async (_name, changes) => {
    const { owner, productionId } = await createCompany(server);
    const cursor = alterCursor((await pullProduction(owner, productionId)).cursor, changes);
    expect(await pull(owner, { since: cursor })).toMatchObject({
      productions: [],
      resetProductions: [{ id: productionId, code: 'reset_required' }],
    });
    expect(await pushForCodes(owner, buildCharts(productionId, 1), cursor)).toEqual(['reset_required']);
  });

  test('a cursor of an unknown production needs a reset, and the others are still pulled', async () => {
    const { owner, productionId } = await createCompany(server);
    const unknownId = randomUUID();
    const since = alterCursor((await pullProduction(owner, productionId)).cursor, {
      productionId: unknownId,
    });
    expect(await pull(owner, { since })).toMatchObject({
      productions: [{ id: productionId }],
      removedProductions: [],
      resetProductions: [{ id: unknownId }],
    });
  });

  test('a malformed cursor is an invalid request', async () => {
    expect(await getOutcome(sendRequest(await signUp(server), 'get', '/sync?since=abc'))).toBe(
      'invalid_request',
    );
  });
});
