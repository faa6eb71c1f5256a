import { expect, test, vi } from 'vitest';
import type { ServiceContext } from '../../src/services/context.js';
import { pullChanges } from '../../src/services/pull.js';
import { pushChanges } from '../../src/services/push.js';
import { buildContent, buildCreate } from '../support/changes.js';
import { applyChanges, createCompany, pullProduction } from '../support/client.js';
import { openServiceContext } from '../support/serviceContext.js';
import { setUpResource, startRealServer } from '../support/testServer.js';

const server = setUpResource(startRealServer);

async function countStatements(work: (context: ServiceContext) => Promise<unknown>): Promise<number> {
  const context = await openServiceContext(server);
  const client = await context.pool.connect();
  const querySpy = vi.spyOn(client, 'query');
  // Being the pool's only idle connection, it serves all of the work.
  client.release();
  await work(context);
  return querySpy.mock.calls.length;
}

test('an empty pull is one statement', async () => {
  const { owner, productionId } = await createCompany(server);
  const { cursor } = await pullProduction(owner, productionId);
  expect(await countStatements((context) => pullChanges(context, owner.user.id, { since: cursor }))).toBe(1);
});

test('a push of 500 changes takes as many statements as a push of one', async () => {
  const { owner, productionId } = await createCompany(server);
  const { chart } = buildContent(productionId);
  await applyChanges(owner, [chart]);
  const countPushStatements = (changeCount: number): Promise<number> => {
    const changes = Array.from({ length: changeCount }, () =>
      buildCreate(productionId, 'stroke', { chartId: chart.entityId }),
    );
    return countStatements((context) =>
      pushChanges(context, owner.user, { deviceId: owner.deviceId, cursor: '', changes }),
    );
  };
  expect(await countPushStatements(500)).toBe(await countPushStatements(1));
});
