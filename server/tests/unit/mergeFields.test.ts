import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { deriveId } from '../../src/merge/derivedId.js';
import { createRow, mergeDeletion, mergeFields } from '../../src/merge/mergeFields.js';
import { buildCreate } from '../support/changes.js';

const NOW = 1000;
const deviceA = { deviceId: 'a', now: NOW };
const deviceB = { deviceId: 'b', now: NOW };
const creation = buildCreate(randomUUID(), 'performer');
const created = createRow({ ...creation, updatedAt: 100 }, deviceA);

test('edits of different fields both survive, whichever arrives first', () => {
  const later = mergeFields(created, { name: 'Grace' }, 300, deviceA).row;
  expect(mergeFields(later, { label: 'GH' }, 200, deviceB)).toMatchObject({
    isSuperseded: false,
    row: { updatedAt: 300, fields: { name: 'Grace', label: 'GH' } },
  });
});

test('an edit that loses one field still sets the others', () => {
  const later = mergeFields(created, { name: 'Grace' }, 300, deviceA).row;
  expect(mergeFields(later, { name: 'Joan', label: 'JC' }, 200, deviceB)).toMatchObject({
    isSuperseded: true,
    row: { fields: { name: 'Grace', label: 'JC' } },
  });
});

test('an earlier edit with the same value is no conflict and writes nothing', () => {
  const merge = mergeFields(created, { name: 'Ada' }, 50, deviceB);
  expect(merge.isSuperseded).toBe(false);
  expect(merge.row).toBe(created);
});

test.each([
  [deviceA, deviceB],
  [deviceB, deviceA],
])('a tie goes to the greater device id when $deviceId arrives first', (first, second) => {
  const { row } = mergeFields(created, { name: first.deviceId }, 200, first);
  expect(mergeFields(row, { name: second.deviceId }, 200, second).row.fields.name).toBe('b');
});

test("a timestamp ahead of the server is clamped to the server's time", () => {
  expect(mergeFields(created, { name: 'Grace' }, 9999, deviceA).row.updatedAt).toBe(NOW);
});

test('a create ahead of the server is clamped too', () => {
  expect(createRow({ ...creation, updatedAt: 9999 }, deviceA).updatedAt).toBe(NOW);
});

test('a clamped edit still follows one stored in the same millisecond', () => {
  const { row } = mergeFields(created, { name: 'Grace' }, 9999, deviceB);
  expect(mergeFields(row, { name: 'Joan' }, 9999, deviceA).row).toMatchObject({
    updatedAt: NOW + 1,
    fields: { name: 'Joan' },
  });
});

test('a delete beats an edit with a later timestamp', () => {
  const { row } = mergeFields(created, { name: 'Grace' }, 300, deviceA);
  expect(mergeDeletion(row, true, 200, deviceB).row.isDeleted).toBe(true);
});

test('a restore older than the delete is superseded', () => {
  const { row } = mergeDeletion(created, true, 300, deviceA);
  expect(mergeDeletion(row, false, 200, deviceB)).toMatchObject({
    isSuperseded: true,
    row: { isDeleted: true },
  });
});

test("a derived id is RFC 9562's UUIDv5 example with the prefix of its parent", () => {
  expect(deriveId('www.example.com', '6ba7b810-9dad-11d1-80b4-00c04fd430c8')).toBe(
    '6ba7b810-e927-568b-95e1-2665a8aea6a2',
  );
});
