import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import type { Change } from '../../src/schemas/sync.js';
import { buildContent, buildCreate, buildDelete, buildRestore, buildUpdate } from '../support/changes.js';
import {
  addCollaborator,
  applyChanges,
  createCompany,
  createProduction,
  getOutcome,
  pull,
  pullProduction,
  pullRow,
  push,
  pushForCodes,
  readBody,
  sendRequest,
  type Client,
  type Company,
} from '../support/client.js';
import { describeContract } from '../support/contract.js';

describeContract('push', (server) => {
  let company: Company;
  let owner: Client;
  let productionId: string;
  let content: ReturnType<typeof buildContent>;

  beforeEach(async () => {
    company = await createCompany(server);
    ({ owner, productionId } = company);
    content = buildContent(productionId);
    await applyChanges(owner, Object.values(content));
  });

  test("a result carries the server's whole row", async () => {
    const { results } = await push(owner, [buildUpdate(content.performer, { name: 'Grace' })]);
    expect(results).toMatchObject([
      { status: 200, code: 'applied', row: { fields: { name: 'Grace', label: 'AD' } } },
    ]);
    expect(results[0]?.row).toEqual(await pullRow(owner, content.performer));
  });

  test('results keep the order of the request across productions', async () => {
    const other = await createProduction(owner);
    const changes = [productionId, other.productionId, productionId].map((id) => buildCreate(id, 'chart'));
    const { results } = await push(owner, changes);
    expect(results.map((result) => result.changeId)).toEqual(changes.map((change) => change.id));
  });

  test("a retry does not overwrite a collaborator's later edit, and returns it", async () => {
    const aheadEdit = buildUpdate(content.performer, { name: 'First' }, Date.now() + 86_400_000);
    const { results } = await push(owner, [aheadEdit]);
    const editor = await addCollaborator(server, company, 'editor');
    await applyChanges(editor, [
      buildUpdate(content.performer, { name: 'Second' }, results[0]!.row!.updatedAt + 1),
    ]);
    expect((await push(owner, [aheadEdit])).results).toMatchObject([
      { code: 'applied', row: { fields: { name: 'Second' } } },
    ]);
  });

  test('a change id repeated within one batch is applied once', async () => {
    const edit = buildUpdate(content.performer, { name: 'First' });
    await applyChanges(owner, [edit, { ...edit, fields: { name: 'Second' } }]);
    expect((await pullRow(owner, edit))?.fields.name).toBe('First');
  });

  test('an earlier edit is superseded, and gets the later value', async () => {
    const earlierEdit = buildUpdate(content.performer, { name: 'Earlier' });
    await applyChanges(owner, [buildUpdate(content.performer, { name: 'Later' })]);
    expect((await push(owner, [earlierEdit])).results).toMatchObject([
      { status: 409, code: 'superseded', row: { fields: { name: 'Later' } } },
    ]);
  });

  test('a second create of a derived id is an upsert', async () => {
    await applyChanges(owner, [
      buildCreate(productionId, 'placement', { ...content.placement.fields, x: 3 }),
    ]);
    expect((await pullRow(owner, content.placement))?.fields.x).toBe(3);
  });

  test('a second create leaves a stroke as it is', async () => {
    await applyChanges(owner, [
      { ...buildUpdate(content.stroke, { ...content.stroke.fields, width: 9 }), op: 'create' },
    ]);
    expect((await pullRow(owner, content.stroke))?.fields.width).toBe(2);
  });

  test('a delete beats a later edit', async () => {
    const changes = [buildDelete(content.cue), buildUpdate(content.cue, { text: 'Later' })];
    expect(await pushForCodes(owner, changes)).toEqual(['applied', 'entity_deleted']);
  });

  test('an edit under a deleted grandparent is refused', async () => {
    await applyChanges(owner, [buildDelete(content.scoreSection)]);
    expect(await pushForCodes(owner, [buildUpdate(content.scoreCell, { text: 'Turn' })])).toEqual([
      'entity_deleted',
    ]);
  });

  test('a restore makes the children editable again', async () => {
    await applyChanges(owner, [buildDelete(content.chart)]);
    const changes = [buildRestore(content.chart), buildUpdate(content.placement, { rotation: 90 })];
    expect(await pushForCodes(owner, changes)).toEqual(['applied', 'applied']);
  });

  test('an optional reference may name a deleted row', async () => {
    const stroke = buildCreate(productionId, 'stroke', content.stroke.fields);
    expect(await pushForCodes(owner, [buildDelete(content.performer), stroke])).toEqual([
      'applied',
      'applied',
    ]);
  });

  test.each<[string, () => object]>([
    ['a NUL character', () => buildUpdate(content.note, { text: 'a\0b' })],
    ['half a surrogate pair', () => buildUpdate(content.note, { text: '\ud83c' })],
    ['a text over its limit', () => buildUpdate(content.performer, { label: 'ABCDE' })],
    ['an unknown field', () => buildUpdate(content.performer, { version: 1 })],
    ['an unknown entity', () => ({ ...buildDelete(content.cue), entity: 'user' })],
    ['a malformed id', () => ({ ...buildDelete(content.cue), id: 'not a uuid' })],
    [
      'a create without all fields',
      () => ({ ...buildCreate(productionId, 'chart'), fields: { title: 'A' } }),
    ],
    ['a missing parent', () => buildCreate(productionId, 'note', { anchorId: randomUUID() })],
    ['a missing optional reference', () => buildUpdate(content.cue, { standbyAnchorId: randomUUID() })],
    [
      'a missing stroke subject',
      () => buildCreate(productionId, 'stroke', { ...content.stroke.fields, subjectId: randomUUID() }),
    ],
    ['an update of a missing row', () => buildUpdate(buildCreate(productionId, 'chart'), { title: 'A' })],
    ['x without y', () => buildUpdate(content.placement, { x: 1 })],
    ['a count range that runs backwards', () => buildUpdate(content.chart, { countStart: 9, countEnd: 8 })],
    [
      'a placement with a random id',
      () => ({ ...content.placement, id: randomUUID(), entityId: randomUUID() }),
    ],
    ['a change to the count that identifies a cell', () => buildUpdate(content.scoreCell, { count: 2 })],
    ['an edit of a stroke', () => buildUpdate(content.stroke, { width: 3 })],
    ['a delete of a placement', () => buildDelete(content.placement)],
    ['a delete of an anchor', () => buildDelete(content.scriptAnchor)],
  ])('%s is invalid, and does not block the next change', async (_name, buildChange) => {
    const changes = [buildChange(), buildCreate(productionId, 'chart')];
    expect(await pushForCodes(owner, changes)).toEqual(['invalid_change', 'applied']);
  });

  test('a change with a malformed timestamp still gets its row, so that the device can revert', async () => {
    const { results } = await push(owner, [buildUpdate(content.performer, { name: 'Grace' }, 1.5)]);
    expect(results).toMatchObject([{ status: 422, row: { fields: { name: 'Ada' } } }]);
  });

  test('one invalid change among 499 good ones fails alone', async () => {
    const changes = Array.from({ length: 500 }, (_, index) =>
      buildCreate(productionId, 'chart', { title: index === 250 ? '\0' : 'Good' }),
    );
    expect(await pushForCodes(owner, changes)).toEqual(
      changes.map((_, index) => (index === 250 ? 'invalid_change' : 'applied')),
    );
  });

  test.each<[string, () => Change[], string]>([
    ['501 changes', () => Array<Change>(501).fill(content.chart), 'invalid_request'],
    [
      'more than 2 MiB',
      () => [buildUpdate(content.note, { text: 'a'.repeat(2 * 1024 * 1024) })],
      'request_too_large',
    ],
  ])('a push of %s is refused whole', async (_name, buildChanges, expectedOutcome) => {
    const body = { deviceId: owner.deviceId, cursor: '', changes: buildChanges() };
    expect(await getOutcome(sendRequest(owner, 'post', '/sync/push', body))).toBe(expectedOutcome);
  });

  test("a viewer's edit is refused with the row to revert to", async () => {
    const viewer = await addCollaborator(server, company, 'viewer');
    const { results } = await push(viewer, [buildUpdate(content.performer, { name: 'Grace' })]);
    expect(results).toMatchObject([
      { status: 403, code: 'role_read_only', row: { fields: { name: 'Ada' } } },
    ]);
  });

  test('a refusal by role is not recorded, so the same change applies after a promotion', async () => {
    const viewer = await addCollaborator(server, company, 'viewer');
    const edit = buildUpdate(content.performer, { name: 'Grace' });
    await push(viewer, [edit]);
    await readBody(sendRequest(owner, 'patch', viewer.memberPath, { role: 'editor' }));
    expect(await pushForCodes(viewer, [edit])).toEqual(['applied']);
  });

  test('a retry after a demotion still reads as applied', async () => {
    const editor = await addCollaborator(server, company, 'editor');
    const edit = buildUpdate(content.performer, { name: 'Grace' });
    await applyChanges(editor, [edit]);
    await readBody(sendRequest(owner, 'patch', editor.memberPath, { role: 'viewer' }));
    expect(await pushForCodes(editor, [edit])).toEqual(['applied']);
  });

  test('an author who was never a member is stored as null', async () => {
    const note = buildCreate(productionId, 'note', { ...content.note.fields, authorId: randomUUID() });
    await applyChanges(owner, [note]);
    expect((await pullRow(owner, note))?.fields.authorId).toBeNull();
  });

  test("an update does not change a note's author", async () => {
    await applyChanges(owner, [buildUpdate(content.note, { authorId: owner.user.id })]);
    expect((await pullRow(owner, content.note))?.fields.authorId).toBeNull();
  });

  test('an invalid create leaves no production, and holds back its content', async () => {
    const creation = buildCreate(randomUUID(), 'production', { title: '' });
    const codes = await pushForCodes(owner, [creation, buildCreate(creation.productionId, 'groundPlan')]);
    expect(codes).toEqual(['invalid_change', 'production_not_found']);
    expect((await pull(owner)).productions).toHaveLength(1);
  });

  test('a deleted production cannot be created again', async () => {
    await applyChanges(owner, [buildDelete(company.creation)]);
    expect(await pushForCodes(owner, [buildCreate(productionId, 'production')])).toEqual([
      'production_deleted',
    ]);
  });

  test('a push from the latest cursor returns it as previousCursor', async () => {
    const { cursor } = await pullProduction(owner, productionId);
    const { cursors } = await push(owner, [buildCreate(productionId, 'chart')], cursor);
    expect(cursors[0]?.previousCursor).toBe(cursor);
  });

  test('a push from an earlier cursor returns no previousCursor', async () => {
    const { cursor } = await pullProduction(owner, productionId);
    await applyChanges(owner, [buildCreate(productionId, 'chart')]);
    const { cursors } = await push(owner, [buildCreate(productionId, 'chart')], cursor);
    expect(cursors[0]?.previousCursor).toBeUndefined();
  });

  test.each([
    ['placement', 'chartId', 'chart'],
    ['placement', 'subjectId', 'performer'],
    ['anchorPosition', 'anchorId', 'scriptAnchor'],
    ['anchorPosition', 'scriptFileId', 'scriptFile'],
    ['scoreCell', 'barId', 'scoreBar'],
    ['scoreCell', 'performerId', 'performer'],
  ] as const)('an update of %s.%s, from which the id derives, is invalid', async (entity, field, parent) => {
    const otherParent = buildCreate(productionId, parent, content[parent].fields);
    const update = buildUpdate(content[entity], { [field]: otherParent.entityId });
    expect(await pushForCodes(owner, [otherParent, update])).toEqual(['applied', 'invalid_change']);
  });

  test('an update of scoreCell.count, from which the id derives, is invalid', async () => {
    expect(await pushForCodes(owner, [buildUpdate(content.scoreCell, { count: 7 })])).toEqual([
      'invalid_change',
    ]);
  });

  test("a push's cursor is the production's latest", async () => {
    const { cursors } = await push(owner, [buildCreate(productionId, 'chart')]);
    expect(cursors).toEqual([{ productionId, cursor: (await pullProduction(owner, productionId)).cursor }]);
  });
});
