import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createExpressApp } from '../../src/app.js';
import { buildOpenApiJson } from '../../src/contract/openApiDocument.js';
import { buildContent } from '../support/changes.js';
import { applyChanges, createCompany, getOutcome, sendRequest } from '../support/client.js';
import { openServiceContext } from '../support/serviceContext.js';
import { setUpResource, startRealServer } from '../support/testServer.js';

const ALLOWED_ORIGIN = 'http://preview.test';

const server = setUpResource(() => startRealServer({ CORS_ORIGINS: ALLOWED_ORIGIN }));
const openApiJson = readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8');

test('openapi.json is up to date', () => {
  expect(openApiJson).toBe(buildOpenApiJson());
});

test('openapi.json describes exactly the routes that the app serves', async () => {
  const { paths } = JSON.parse(openApiJson) as { paths: Record<string, object> };
  const describedRoutes = Object.entries(paths).flatMap(([path, item]) =>
    Object.keys(item).map((method) => `${method} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  const { router } = createExpressApp(await openServiceContext(server));
  const servedRoutes = router.stack.flatMap(({ route }) =>
    route ? `${route.stack[0]?.method} ${route.path}` : [],
  );
  expect(describedRoutes.sort()).toEqual(servedRoutes.sort());
});

test('an unknown route answers with the error body', async () => {
  expect(await getOutcome(sendRequest(server, 'get', '/unknown'))).toBe('route_not_found');
});

test('malformed JSON is an invalid request', async () => {
  expect(await getOutcome(sendRequest(server, 'post', '/auth/login').type('json').send('{'))).toBe(
    'invalid_request',
  );
});

test('a truncated multipart body is an invalid request', async () => {
  const { owner } = await createCompany(server);
  const request = sendRequest(owner, 'post', '/files')
    .type('multipart/form-data; boundary=x')
    .send('--x\r\n');
  expect(await getOutcome(request)).toBe('invalid_request');
});

test.each([
  [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
  ['http://other.test', undefined],
])('the origin %s is answered with the CORS header %s', async (origin, expectedHeader) => {
  const response = await sendRequest(server, 'get', '/health/live').set('Origin', origin);
  expect(response.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
});

test('a pull is compressed', async () => {
  const { owner, productionId } = await createCompany(server);
  await applyChanges(owner, Object.values(buildContent(productionId)));
  await sendRequest(owner, 'get', '/sync').set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
});
