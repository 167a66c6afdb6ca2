import { type FeedSnapshot, HOUR_MS, summarizeFeed } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';

import { buildFestivalFeed, buildLargeFeed, buildSampleFeed } from '../fakes/sample-feeds';
import { WidgetGallery } from '../widget-preview/widget-gallery';
import type { Scenario } from './scenario';

const BEFORE_SEASON_MS = Date.parse('2026-06-01T08:00:00Z');
const LAST_WEEKEND_MS = Date.parse('2026-10-03T08:00:00Z');

function buildWidgetScenario(state: string, buildFeed: () => FeedSnapshot | null, ageMs = 0): Scenario {
  return {
    name: `widget-${state}`,
    Preview: ({ language }) => {
      const feed = buildFeed();
      const nowMs = (feed ? Date.parse(feed.generatedAt) : TEST_NOW_MS) + ageMs;
      return <WidgetGallery summary={feed && summarizeFeed(feed)} language={language} nowMs={nowMs} />;
    },
  };
}

export const WIDGET_SCENARIOS: Scenario[] = [
  buildWidgetScenario('counts', () => buildSampleFeed()),
  buildWidgetScenario('counts-before-season', () => buildLargeFeed(700, BEFORE_SEASON_MS)),
  buildWidgetScenario('last-days', () => buildLargeFeed(700, LAST_WEEKEND_MS)),
  buildWidgetScenario('nothing-free', () => buildFestivalFeed([])),
  buildWidgetScenario('outside-season', () => buildFestivalFeed([], BEFORE_SEASON_MS)),
  buildWidgetScenario('no-tent-checked', () => ({ ...buildFestivalFeed([]), tents: [] })),
  buildWidgetScenario('no-data', () => null),
  buildWidgetScenario('old-data', () => buildSampleFeed(), HOUR_MS),
];
