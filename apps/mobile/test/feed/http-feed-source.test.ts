import { buildFeed, buildListing, TEST_NOW, TEST_NOW_MS } from '@festival-tables/domain/test/builders';

import { createHttpFeedSource } from '../../src/services/http-feed-source';

const API_URL = 'https://api.example';
const FEED = buildFeed({ listings: [buildListing()] });
const fetchMock = jest.fn();

beforeEach(() => {
  globalThis.fetch = fetchMock.mockReset();
});

function respondOnce(body: unknown, init: ResponseInit = {}) {
  fetchMock.mockResolvedValueOnce(new Response(body === null ? null : JSON.stringify(body), init));
}

test('returns the parsed feed', async () => {
  respondOnce(FEED);

  const { feed } = await createHttpFeedSource(API_URL).fetchFeed();

  expect(feed).toEqual(FEED);
  expect(fetchMock.mock.calls[0][0]).toBe('https://api.example/v1/feed');
});

test('puts `after` into the URL', async () => {
  respondOnce(FEED);

  await createHttpFeedSource(API_URL).fetchFeed(TEST_NOW);

  expect(fetchMock.mock.calls[0][0]).toBe('https://api.example/v1/feed?after=2026-09-19T07%3A41%3A00.000Z');
});

test('sends the ETag and returns the same feed for a 304', async () => {
  const feedSource = createHttpFeedSource(API_URL);
  respondOnce(FEED, { headers: { ETag: '"v1"' } });
  const firstResponse = await feedSource.fetchFeed();
  respondOnce(null, { status: 304 });

  const secondResponse = await feedSource.fetchFeed();

  expect(fetchMock.mock.calls[1][1].headers).toEqual({ 'If-None-Match': '"v1"' });
  expect(secondResponse.feed).toBe(firstResponse.feed);
});

test('does not keep the ETag of an invalid body', async () => {
  const feedSource = createHttpFeedSource(API_URL);
  respondOnce({}, { headers: { ETag: '"invalid"' } });
  await expect(feedSource.fetchFeed()).rejects.toThrow('generatedAt');
  respondOnce(FEED);

  await feedSource.fetchFeed();

  expect(fetchMock.mock.calls[1][1].headers).toEqual({});
});

test.each([
  ['Date', { Date: 'Sat, 19 Sep 2026 07:41:20 GMT' }, 20_000],
  ['Date plus Age', { Date: 'Sat, 19 Sep 2026 07:41:20 GMT', Age: '3' }, 23_000],
  ['generatedAt if Date is earlier', { Date: 'Sat, 19 Sep 2026 07:40:59 GMT' }, 0],
  ['generatedAt if Date is missing', {}, 0],
])('takes the server time from %s', async (_, headers, expectedOffsetMs) => {
  respondOnce(FEED, { headers });

  const { serverTimeMs } = await createHttpFeedSource(API_URL).fetchFeed();

  expect(serverTimeMs).toBe(TEST_NOW_MS + expectedOffsetMs);
});

test('rejects an error status', async () => {
  respondOnce(FEED, { status: 503 });

  await expect(createHttpFeedSource(API_URL).fetchFeed()).rejects.toThrow('GET /v1/feed returned status 503');
});

test("rejects a captive portal's page", async () => {
  fetchMock.mockResolvedValueOnce(new Response('<html>Log in</html>'));

  await expect(createHttpFeedSource(API_URL).fetchFeed()).rejects.toThrow('JSON');
});

test('rejects a booking URL that is not https', async () => {
  respondOnce(buildFeed({ listings: [buildListing({ bookingUrl: 'http://portal.example' })] }));

  await expect(createHttpFeedSource(API_URL).fetchFeed()).rejects.toThrow('must be an https URL');
});

test('gives the request a timeout of 10 s', async () => {
  const timeoutSpy = jest.spyOn(AbortSignal, 'timeout');
  respondOnce(FEED);

  await createHttpFeedSource(API_URL).fetchFeed();

  expect(timeoutSpy).toHaveBeenCalledWith(10_000);
  expect(fetchMock.mock.calls[0][1].signal).toBe(timeoutSpy.mock.results[0].value);
});
