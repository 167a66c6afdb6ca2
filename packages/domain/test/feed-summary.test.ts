import { describe, expect, test } from 'vitest';

import { feedSummarySchema, shouldReloadWidget, summarizeFeed } from '../src/index.ts';
import { buildFeed, buildListing, buildTent } from './builders.ts';

const summarize = (overrides) => summarizeFeed(buildFeed(overrides));
const OPEN_LISTINGS = [buildListing()];

describe('summarizeFeed', () => {
  test('survives JSON and its schema unchanged', () => {
    const summary = summarize({ listings: OPEN_LISTINGS });

    expect(feedSummarySchema.parse(JSON.parse(JSON.stringify(summary)))).toEqual(summary);
  });

  test('counts neither gone nor ended listings', () => {
    const listings = [buildListing(), buildListing({ status: 'gone' }), buildListing({ date: '2026-09-18' })];

    expect(summarize({ listings }).counts).toEqual({ free: 1, instant: 1, tents: 1 });
  });

  test.each([
    ['en', '1 free · 1 instant · 1 tent', 'Updated 09:41', 'As of 19 Sep, 09:41'],
    ['de', '1 frei · 1 sofort · 1 Zelt', 'Stand 09:41', 'Stand 19. Sep, 09:41'],
  ])('writes the texts in %s and in Munich time', (language, headline, updatedText, staleText) => {
    const { content } = summarize({ listings: OPEN_LISTINGS });

    expect(content[language]).toMatchObject({ headline, updatedText, staleText });
  });

  test('becomes stale 45 minutes after the feed was generated', () => {
    expect(summarize({}).staleAtMs).toBe(Date.parse('2026-09-19T08:26:00Z'));
  });

  test('scales seven days of bars to the tallest', () => {
    const listings = ['2026-09-20', '2026-09-20', '2026-09-21'].map((date) => buildListing({ date }));

    const { bars } = summarize({ listings }).content.en;

    expect(bars.map(({ label, count, fraction }) => [label, count, fraction])).toEqual([
      ['Sa', '0', 0],
      ['Su', '2', 1],
      ['Mo', '1', 0.5],
      ['Tu', '0', 0],
      ['We', '0', 0],
      ['Th', '0', 0],
      ['Fr', '0', 0],
    ]);
  });

  test('has bars only for the remaining days at the end of the season', () => {
    const { bars } = summarize({ generatedAt: '2026-10-03T08:00:00Z' }).content.en;

    expect(bars.map((bar) => bar.label)).toEqual(['Sa', 'Su']);
  });

  test('adds the day of the month to the bars before the season', () => {
    const { bars } = summarize({ generatedAt: '2026-06-01T08:00:00Z' }).content.en;

    expect(bars[0].label).toBe('Sa 19');
  });

  test('shows counts before the season when a table is open', () => {
    const summary = summarize({ generatedAt: '2026-06-01T08:00:00Z', listings: OPEN_LISTINGS });

    expect(summary.content.en.notice).toBeNull();
  });

  test.each(['2026-09-18T21:59:00Z', '2026-10-04T22:00:00Z'])(
    'shows the season at %s, outside it with nothing open',
    (generatedAt) => {
      expect(summarize({ generatedAt }).content.en.notice).toEqual({
        icon: 'calendar',
        caption: 'Season',
        title: '19 Sep – 4 Oct',
      });
    },
  );

  test('shows 0 free when the tents were checked', () => {
    expect(summarize({}).content.en).toMatchObject({ freeCount: '0', notice: null });
  });

  test.each([
    ['is blocked', { status: 'blocked' }],
    ['was last read 31 minutes ago', { lastSuccessfulReadAt: '2026-09-19T07:10:00Z' }],
  ])('does not claim 0 free when the only tent %s', (_description, overrides) => {
    const { notice } = summarize({ tents: [buildTent(overrides)] }).content.en;

    expect(notice.title).toBe('We can’t check the tents');
  });
});

describe('shouldReloadWidget', () => {
  const loaded = summarize({ listings: OPEN_LISTINGS });

  test('is true for the first summary', () => {
    expect(shouldReloadWidget(null, loaded)).toBe(true);
  });

  test('is true when a table moves to another day and the counts stay the same', () => {
    const latest = summarize({ listings: [buildListing({ date: '2026-09-21' })] });

    expect(shouldReloadWidget(loaded, latest)).toBe(true);
  });

  test.each([
    [false, '2026-09-19T07:45:59Z'],
    [true, '2026-09-19T07:46:00Z'],
  ])('is %s when only the update time moves from 07:41 to %s', (expected, generatedAt) => {
    const latest = summarize({ listings: OPEN_LISTINGS, generatedAt });

    expect(shouldReloadWidget(loaded, latest)).toBe(expected);
  });
});
