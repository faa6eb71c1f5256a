import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Repositories } from '../../src/database/types.js';
import { openServiceContext } from '../support/serviceContext.js';
import { setUpResource, startRealServer } from '../support/testServer.js';

const server = setUpResource(startRealServer);

test('a branch that outlives a failed transaction writes nothing', async () => {
  const { database } = await openServiceContext(server);
  const productionId = randomUUID();
  let transaction!: Repositories;
  await expect(
    database.runInTransaction((repositories) => {
      transaction = repositories;
      return Promise.reject(new Error('another branch failed'));
    }),
  ).rejects.toThrow('another branch failed');

  await expect(transaction.productions.insert(productionId)).rejects.toThrow();

  expect(await database.productions.find(productionId)).toBeNull();
});
