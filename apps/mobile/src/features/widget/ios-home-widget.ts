import { ExtensionStorage } from '@bacons/apple-targets';
import { type FeedSummary, shouldReloadWidget } from '@festival-tables/domain';
import { applicationId } from 'expo-application';

import type { HomeWidget } from '../../services/home-widget';
import { getAppGroup, WIDGET_CACHE_KEY } from './widget-constants';

export function createIosHomeWidget(): HomeWidget {
  if (applicationId === null) throw new Error('createIosHomeWidget requires an applicationId, got null');
  const storage = new ExtensionStorage(getAppGroup(applicationId));
  let loadedSummary: FeedSummary | null = null;

  return {
    writeCache: (summary) => {
      storage.set(WIDGET_CACHE_KEY, JSON.stringify(summary));
      // iOS grants a widget only 40 to 70 reloads a day.
      if (shouldReloadWidget(loadedSummary, summary)) {
        loadedSummary = summary;
        ExtensionStorage.reloadWidget();
      }
      return Promise.resolve();
    },
  };
}
