import { expect, test } from 'vitest';

import { startTestApi } from '../support/test-api.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { databaseUrl } = await setUpTestDatabase();

async function getDocumentPaths() {
  const api = await startTestApi(databaseUrl);
  return (await api.sendRequest('GET', '/openapi.json')).body.paths;
}

test('lists every route and whether it needs an access token', async () => {
  const paths = await getDocumentPaths();

  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => `${method} ${path}${security ? ' (token)' : ''}`),
  );
  expect(operations.toSorted()).toEqual([
    'delete /v1/alerts/{id} (token)',
    'delete /v1/session (token)',
    'get /healthz',
    'get /readyz',
    'get /v1/alerts (token)',
    'get /v1/feed',
    'get /v1/feed/events',
    'get /v1/feed/summary',
    'post /v1/devices (token)',
    'post /v1/devices/test-notification (token)',
    'post /v1/session',
    'post /v1/session/refresh',
    'put /v1/alerts/{id} (token)',
  ]);
});

test("describes a route's body from its schema", async () => {
  const { requestBody } = (await getDocumentPaths())['/v1/alerts/{id}'].put;

  expect(requestBody.content['application/json'].schema.properties.tentIds.maxItems).toBe(100);
});

test("describes a route's errors as problem documents", async () => {
  const { responses } = (await getDocumentPaths())['/v1/alerts/{id}'].put;

  expect(responses.default.content['application/problem+json'].schema.required).toContain('code');
});
