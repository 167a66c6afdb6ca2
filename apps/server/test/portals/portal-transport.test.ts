import { gzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { MAX_RESPONSE_BYTES } from '../../src/portals/portal-transport.ts';
import { createTestTransport } from '../support/simulated-tent.ts';
import { startLoopbackServer } from './loopback-server.ts';

function sendGet(url, { requestTimeoutMs, signal = new AbortController().signal } = {}) {
  return createTestTransport(requestTimeoutMs).sendRequest({ url, method: 'GET', headers: {}, signal });
}

test("identifies itself with the operator's contact URL", async () => {
  const { url, requests } = await startLoopbackServer((_request, response) => response.end());

  await sendGet(url);

  expect(requests[0].headers['user-agent']).toBe('FestivalTables/1.0 (+https://operator.example/contact)');
});

test('decodes a compressed body that starts with a byte order mark', async () => {
  const { url } = await startLoopbackServer((_request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('\uFEFFFrühschoppen')),
  );

  expect((await sendGet(url)).body).toBe('Frühschoppen');
});

test.each([
  ['headers', () => undefined],
  ['body', (_request, response) => response.write('[')],
])('times out while it waits for the %s', async (_part, handleRequest) => {
  const { url } = await startLoopbackServer(handleRequest);

  await expect(sendGet(url, { requestTimeoutMs: 200 })).rejects.toMatchObject({
    failure: 'unreachable',
    message: expect.stringContaining('timeout after 200 ms'),
  });
});

test('fails when the connection ends before the body is complete', async () => {
  const { url } = await startLoopbackServer((_request, response) => {
    response.writeHead(200, { 'content-length': 100 }).write('[]', () => response.destroy());
  });

  await expect(sendGet(url)).rejects.toMatchObject({ failure: 'unreachable' });
});

test('accepts a body of exactly the size limit', async () => {
  const { url } = await startLoopbackServer((_request, response) =>
    response.end(Buffer.alloc(MAX_RESPONSE_BYTES)),
  );

  expect((await sendGet(url)).body).toHaveLength(1_048_576);
});

test('refuses a body past the size limit without waiting for its end', async () => {
  const { url } = await startLoopbackServer((_request, response) =>
    response.write(Buffer.alloc(MAX_RESPONSE_BYTES + 1)),
  );

  await expect(sendGet(url)).rejects.toMatchObject({ failure: 'unrecognized' });
});

test('applies the size limit after decompression', async () => {
  const { url } = await startLoopbackServer((_request, response) =>
    response
      .writeHead(200, { 'content-encoding': 'gzip' })
      .end(gzipSync(Buffer.alloc(2 * MAX_RESPONSE_BYTES))),
  );

  await expect(sendGet(url)).rejects.toMatchObject({ failure: 'unrecognized' });
});

test('rejects with the abort reason, so that a shutdown is not a portal failure', async () => {
  const controller = new AbortController();
  const reason = new Error('shutdown');
  const { url } = await startLoopbackServer(() => controller.abort(reason));

  await expect(sendGet(url, { signal: controller.signal })).rejects.toBe(reason);
});
