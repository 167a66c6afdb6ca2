import {
  type FeedSummary,
  feedSummarySchema,
  type Language,
  parseJson,
  shouldReloadWidget,
} from '@festival-tables/domain';
import { Storage } from 'expo-sqlite/kv-store';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { Clock } from '../../services/clock';
import type { HomeWidget } from '../../services/home-widget';
import { REQUEST_TIMEOUT_MS } from '../../services/request-timing';
import { AndroidWidget } from './android-widget';
import { ANDROID_WIDGET_NAMES, WIDGET_CACHE_KEY } from './widget-constants';

interface AndroidHomeWidgetOptions {
  apiUrl: string;
  clock: Clock;
  getLanguage: () => Language;
}

/** Also registers the task that Android runs, with the app closed, to add, resize or refresh a widget. */
export function createAndroidHomeWidget({
  apiUrl,
  clock,
  getLanguage,
}: AndroidHomeWidgetOptions): HomeWidget {
  let loadedSummary: FeedSummary | null = null;

  function buildWidget(summary: FeedSummary | null, { width, height }: WidgetInfo): WidgetRepresentation {
    const props = { summary, width, height, language: getLanguage(), nowMs: clock.now() };
    return {
      light: <AndroidWidget {...props} colorScheme="light" />,
      dark: <AndroidWidget {...props} colorScheme="dark" />,
    };
  }

  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    // The cache comes first, so that the widget is not blank while the request runs, or if it fails.
    renderWidget(buildWidget(await readCachedSummary(), widgetInfo));
    try {
      const summary = await fetchSummary(apiUrl);
      renderWidget(buildWidget(summary, widgetInfo));
      await writeCachedSummary(summary);
    } catch (error) {
      console.warn('The widget refresh failed', error);
    }
  });

  return {
    writeCache: async (summary) => {
      await writeCachedSummary(summary);
      if (!shouldReloadWidget(loadedSummary, summary)) return;
      loadedSummary = summary;
      for (const widgetName of Object.values(ANDROID_WIDGET_NAMES)) {
        await requestWidgetUpdate({ widgetName, renderWidget: (info) => buildWidget(summary, info) });
      }
    },
  };
}

async function fetchSummary(apiUrl: string): Promise<FeedSummary> {
  const response = await fetch(`${apiUrl}/v1/feed/summary`, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`GET /v1/feed/summary returned status ${response.status}`);
  return feedSummarySchema.parse(await response.json());
}

async function readCachedSummary(): Promise<FeedSummary | null> {
  const json = await Storage.getItemAsync(WIDGET_CACHE_KEY);
  // Another version of the app can have written another shape.
  return json === null ? null : (parseJson(json, feedSummarySchema) ?? null);
}

function writeCachedSummary(summary: FeedSummary): Promise<void> {
  return Storage.setItemAsync(WIDGET_CACHE_KEY, JSON.stringify(summary));
}
