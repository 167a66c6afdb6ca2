import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { describe, expect, test } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { createMetrics } from '../../src/monitoring/metrics.ts';
import { createPortalClient } from '../../src/portals/portal-client.ts';
import { buildFestivalTent } from '../support/builders.ts';
import { buildPortalConfig, createReadContext, createTestTransport } from '../support/simulated-tent.ts';
import { startLoopbackServer } from './loopback-server.ts';

/** Serves `responsesByPath`, and 404 for any other path. */
async function startClient(responsesByPath) {
  const { url, requests } = await startLoopbackServer((request, response) => {
    const { status = 200, headers, body } = responsesByPath[request.url] ?? { status: 404 };
    response.writeHead(status, headers).end(body);
  });
  const clock = createManualClock(TEST_NOW_MS);
  const context = createReadContext();
  const metrics = createMetrics();
  const tent = buildFestivalTent({ portal: buildPortalConfig('kaefer', url.href) });
  const client = createPortalClient({ tent, clock, metrics, sendRequest: createTestTransport().sendRequest });
  return {
    clock,
    context,
    metrics,
    sendGet: (path = '/page') => client.sendGet({ url: new URL(path, url), headers: {} }, context),
    listPaths: () => requests.map((request) => request.url),
  };
}

function buildRedirect(location) {
  return { status: 302, headers: { location } };
}

describe('response status', () => {
  test.each([
    [403, {}, 'blocked'],
    [401, {}, 'blocked'],
    [200, { 'cf-mitigated': 'challenge' }, 'blocked'],
    [503, { 'cf-mitigated': 'challenge' }, 'blocked'],
    [429, {}, 'rate-limited'],
    [500, {}, 'unreachable'],
    [404, {}, 'unrecognized'],
    [204, {}, 'unrecognized'],
  ])('status %i with headers %j is %s', async (status, headers, failure) => {
    const { sendGet } = await startClient({ '/page': { status, headers } });

    await expect(sendGet()).rejects.toMatchObject({ failure });
  });

  test.each([
    ['90', 90_000],
    ['Sat, 19 Sep 2026 07:46:00 GMT', 300_000],
    ['Sat, 19 Sep 2026 07:00:00 GMT', 0],
    ['999999999', 86_400_000],
    ['9'.repeat(30), 86_400_000],
    ['Fri, 31 Dec 9999 23:59:59 GMT', 86_400_000],
    ['-1', null],
    ['soon', null],
    ['', null],
  ])('Retry-After "%s" gives retryAfterMs %s', async (retryAfter, retryAfterMs) => {
    const { sendGet } = await startClient({
      '/page': { status: 429, headers: { 'retry-after': retryAfter } },
    });

    await expect(sendGet()).rejects.toMatchObject({ retryAfterMs });
  });

  test('counts each request by result', async () => {
    const { sendGet, metrics } = await startClient({
      '/robots.txt': {},
      '/page': buildRedirect('/a'),
      '/a': { status: 429 },
    });

    await Promise.allSettled([sendGet()]);

    expect((await metrics.portalRequests.get()).values).toEqual([
      { labels: { tent: 'tent-a', result: 'ok' }, value: 1 },
      { labels: { tent: 'tent-a', result: 'redirect' }, value: 1 },
      { labels: { tent: 'tent-a', result: 'rate-limited' }, value: 1 },
    ]);
  });
});

describe('request slots', () => {
  test('takes one for robots.txt and one for each redirect hop', async () => {
    const { sendGet, context, listPaths } = await startClient({
      '/page': buildRedirect('/moved'),
      '/moved': {},
    });

    await sendGet();

    expect(listPaths()).toEqual(['/robots.txt', '/page', '/moved']);
    expect(context.acquireRequestSlot).toHaveBeenCalledTimes(3);
  });

  test('sends nothing when the slot is refused', async () => {
    const { sendGet, context, listPaths } = await startClient({ '/page': {} });
    const reason = new Error('paused');
    context.acquireRequestSlot.mockRejectedValue(reason);

    await expect(sendGet()).rejects.toBe(reason);
    expect(listPaths()).toEqual([]);
  });
});

describe('redirects', () => {
  test.each(['/page', '/robots.txt'])('does not follow %s to another origin', async (path) => {
    const otherServer = await startLoopbackServer((_request, response) => response.end());
    const { sendGet } = await startClient({ [path]: buildRedirect(otherServer.url.href) });

    await expect(sendGet()).rejects.toMatchObject({ failure: 'unrecognized' });
    expect(otherServer.requests).toEqual([]);
  });

  test('refuses a first URL on another origin', async () => {
    const otherServer = await startLoopbackServer((_request, response) => response.end());
    const { sendGet } = await startClient({});

    await expect(sendGet(otherServer.url.href)).rejects.toMatchObject({ failure: 'unrecognized' });
    expect(otherServer.requests).toEqual([]);
  });

  test('ends a loop after five redirects', async () => {
    const { sendGet, listPaths } = await startClient({ '/page': buildRedirect('/page') });

    await expect(sendGet()).rejects.toMatchObject({ failure: 'unrecognized' });
    expect(listPaths().filter((path) => path === '/page')).toHaveLength(6);
  });

  test('fails a redirect without a location', async () => {
    const { sendGet } = await startClient({ '/page': { status: 302 } });

    await expect(sendGet()).rejects.toMatchObject({ failure: 'unrecognized' });
  });
});

describe('robots.txt', () => {
  test.each(['*', 'FestivalTables'])(
    'a disallow for "%s" is blocked and the page is not requested',
    async (agent) => {
      const { sendGet, listPaths } = await startClient({
        '/robots.txt': { body: `User-agent: ${agent}\nDisallow: /page` },
      });

      await expect(sendGet()).rejects.toMatchObject({ failure: 'blocked' });
      expect(listPaths()).toEqual(['/robots.txt']);
    },
  );

  test('our own group wins over the general one', async () => {
    const body = 'User-agent: *\nDisallow: /\n\nUser-agent: festivaltables\nAllow: /';
    const { sendGet } = await startClient({ '/robots.txt': { body }, '/page': { body: 'content' } });

    expect((await sendGet()).body).toBe('content');
  });

  test('applies to the target of a redirect', async () => {
    const { sendGet, listPaths } = await startClient({
      '/robots.txt': { body: 'User-agent: *\nDisallow: /private' },
      '/page': buildRedirect('/private'),
    });

    await expect(sendGet()).rejects.toMatchObject({ failure: 'blocked' });
    expect(listPaths()).not.toContain('/private');
  });

  test('is read behind a redirect', async () => {
    const { sendGet } = await startClient({
      '/robots.txt': buildRedirect('/static/robots.txt'),
      '/static/robots.txt': { body: 'User-agent: *\nDisallow: /' },
    });

    await expect(sendGet()).rejects.toMatchObject({ failure: 'blocked' });
  });

  test.each([204, 403, 404])('status %i means that there are no rules', async (status) => {
    const { sendGet } = await startClient({ '/robots.txt': { status }, '/page': { body: 'content' } });

    expect((await sendGet()).body).toBe('content');
  });

  test.each([
    [503, {}, 'unreachable'],
    [429, {}, 'rate-limited'],
    [403, { 'cf-mitigated': 'challenge' }, 'blocked'],
  ])(
    'status %i with headers %j fails the read as %s before the page is requested',
    async (status, headers, failure) => {
      const { sendGet, listPaths } = await startClient({ '/robots.txt': { status, headers } });

      await expect(sendGet()).rejects.toMatchObject({ failure });
      expect(listPaths()).toEqual(['/robots.txt']);
    },
  );

  test('a failure is not cached', async () => {
    const responsesByPath = { '/robots.txt': { status: 503 }, '/page': { body: 'content' } };
    const { sendGet } = await startClient(responsesByPath);
    await Promise.allSettled([sendGet()]);

    responsesByPath['/robots.txt'].status = 200;

    expect((await sendGet()).body).toBe('content');
  });

  test('is cached for 24 hours', async () => {
    const { sendGet, clock, listPaths } = await startClient({ '/page': {} });

    await sendGet();
    clock.advanceBy(86_399_999);
    await sendGet();
    clock.advanceBy(1);
    await sendGet();

    expect(listPaths()).toEqual(['/robots.txt', '/page', '/page', '/robots.txt', '/page']);
  });
});
