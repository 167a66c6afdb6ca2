import { Writable } from 'node:stream';
import { gunzipSync } from 'node:zlib';

import { MINUTE_MS } from '@festival-tables/domain';
import { buildListing, TEST_NOW, TEST_NOW_MS, TEST_SEASON } from '@festival-tables/domain/test/builders';
import { describe, expect, test } from 'vitest';

import { announceFeedChange } from '../../src/feed/feed-change.ts';
import { buildListingRow } from '../support/builders.ts';
import { startTestApi } from '../support/test-api.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database, databaseUrl } = await setUpTestDatabase();

async function addListing(overrides = {}) {
  await database.insertInto('listings').values(buildListingRow(overrides)).execute();
  await announceFeedChange(database);
}

async function waitForFreeCount(api, expectedCount: number) {
  await expect.poll(async () => (await api.getFeed()).counts.free).toBe(expectedCount);
}

describe('GET /v1/feed', () => {
  test('serves the stored listings with the season', async () => {
    await addListing();
    const api = await startTestApi(databaseUrl);

    expect(await api.getFeed()).toMatchObject({
      generatedAt: TEST_NOW,
      season: TEST_SEASON,
      listings: [buildListing()],
      counts: { free: 1, instant: 1, tents: 1 },
    });
  });

  test('serves a listing that went recently', async () => {
    await addListing({ status: 'gone', goneAt: new Date(TEST_NOW_MS - 10 * MINUTE_MS) });
    const api = await startTestApi(databaseUrl);

    expect((await api.getFeed()).listings).toMatchObject([{ status: 'gone' }]);
  });

  test('serves an announced change on every instance, without waiting for the timer', async () => {
    const instances = [await startTestApi(databaseUrl), await startTestApi(databaseUrl)];

    await addListing();

    for (const api of instances) {
      await expect.poll(async () => (await api.getFeed()).counts.free).toBe(1);
    }
  });

  test('drops a listing that goes stale without any read', async () => {
    await addListing();
    const api = await startTestApi(databaseUrl);

    api.clock.advanceBy(31 * MINUTE_MS);

    await expect.poll(async () => (await api.getFeed()).listings).toEqual([]);
  });

  test('lets a CDN cache each encoding for a second', async () => {
    const api = await startTestApi(databaseUrl);

    const { headers } = await api.sendRequest('GET', '/v1/feed');

    expect(headers.get('cache-control')).toBe('public, max-age=0, s-maxage=1');
    expect(headers.get('vary')).toBe('Accept-Encoding');
  });

  test('takes the Date header from the injected clock', async () => {
    const api = await startTestApi(databaseUrl);
    api.clock.advanceBy(2000);

    const { headers } = await api.sendRequest('GET', '/v1/feed');

    expect(headers.get('date')).toBe('Sat, 19 Sep 2026 07:41:02 GMT');
  });

  test.each([
    ['as sent', (etag) => etag],
    ['in a list', (etag) => `"other", ${etag}`],
    ['without its weak prefix', (etag) => etag.slice(2)],
  ])('answers 304 to the current ETag %s', async (_description, formatHeader) => {
    const api = await startTestApi(databaseUrl);
    const etag = (await api.sendRequest('GET', '/v1/feed')).headers.get('etag');

    const response = await api.sendRequest('GET', '/v1/feed', {
      headers: { 'if-none-match': formatHeader(etag) },
    });

    expect(response).toMatchObject({ status: 304, body: null });
    expect(response.headers.get('etag')).toBe(etag);
  });

  test('answers 200 to the ETag from before a change', async () => {
    const api = await startTestApi(databaseUrl);
    const etag = (await api.sendRequest('GET', '/v1/feed')).headers.get('etag');
    await addListing();
    await waitForFreeCount(api, 1);

    const { status } = await api.sendRequest('GET', '/v1/feed', { headers: { 'if-none-match': etag } });

    expect(status).toBe(200);
  });

  test('compresses for a client that accepts gzip', async () => {
    const api = await startTestApi(databaseUrl);

    const response = await api.app.inject({ url: '/v1/feed', headers: { 'accept-encoding': 'br, gzip' } });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(JSON.parse(gunzipSync(response.rawPayload))).toEqual(await api.getFeed());
  });

  test.each(['', 'identity', 'br', 'gzip;q=0'])(
    'sends plain JSON for Accept-Encoding "%s"',
    async (header) => {
      const api = await startTestApi(databaseUrl);

      const response = await api.app.inject({ url: '/v1/feed', headers: { 'accept-encoding': header } });

      expect(response.json().generatedAt).toBe(TEST_NOW);
    },
  );

  test('serves the same feed for any `after` timestamp', async () => {
    const api = await startTestApi(databaseUrl);

    const { body } = await api.sendRequest('GET', '/v1/feed?after=2026-09-19T08%3A00%3A00.000Z');

    expect(body).toEqual(await api.getFeed());
  });

  test('refuses an `after` that is not a timestamp, and lets no CDN store the refusal', async () => {
    const api = await startTestApi(databaseUrl);

    const { body, headers } = await api.sendRequest('GET', '/v1/feed?after=yesterday');

    expect(body).toMatchObject({ status: 400, errors: [{ field: 'after' }] });
    expect(headers.get('cache-control')).toBe('no-store');
  });
});

test("GET /v1/feed/summary serves the widgets' counts", async () => {
  await addListing();
  const api = await startTestApi(databaseUrl);

  const { body } = await api.sendRequest('GET', '/v1/feed/summary');

  expect(body).toMatchObject({ counts: { free: 1, instant: 1, tents: 1 }, updatedAt: TEST_NOW });
  expect(body.days).toContainEqual({ date: '2026-09-20', free: 1 });
});

describe('GET /v1/feed/events', () => {
  test('answers as an uncached event stream', async () => {
    const api = await startTestApi(databaseUrl);

    const { response } = await api.openEventStream();

    expect(response.headers.get('content-type')).toBe('text/event-stream');
    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  test('sends an event once the feed has the new listing', async () => {
    const api = await startTestApi(databaseUrl);
    const stream = await api.openEventStream();

    await addListing();

    await expect.poll(stream.listEvents).toEqual([{ generatedAt: TEST_NOW }]);
    expect((await api.getFeed()).counts.free).toBe(1);
  });

  test('sends an event when one listing replaces another', async () => {
    await addListing();
    const api = await startTestApi(databaseUrl);
    const stream = await api.openEventStream();

    await database.updateTable('listings').set({ id: 'replacement' }).execute();
    await announceFeedChange(database);

    await expect.poll(stream.listEvents).toHaveLength(1);
  });

  test('sends no event for a read that changes no open listing', async () => {
    await addListing();
    const api = await startTestApi(databaseUrl);
    const stream = await api.openEventStream();

    await database.updateTable('listings').set({ seats: 8 }).execute();
    await announceFeedChange(database);
    await expect.poll(async () => (await api.getFeed()).listings[0].seats).toBe(8);
    await api.app.close();
    await stream.completion;

    expect(stream.listEvents()).toEqual([]);
  });

  test('ends its streams when the server closes', async () => {
    const api = await startTestApi(databaseUrl);
    const stream = await api.openEventStream();

    await api.app.close();

    expect(await stream.completion).toBe('ended');
  });

  test('answers 503 with Retry-After at the stream limit', async () => {
    const api = await startTestApi(databaseUrl);
    for (let count = 0; count < 20_000; count++) {
      api.feedEvents.addStream(new Writable({ write: (_chunk, _encoding, done) => done() }));
    }

    const { body, headers } = await api.sendRequest('GET', '/v1/feed/events');

    expect(body).toMatchObject({ status: 503, code: 'too_many_streams' });
    expect(headers.get('retry-after')).toBe('5');
  });
});
