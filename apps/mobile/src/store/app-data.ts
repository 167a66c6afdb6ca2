import { type Criteria, criteriaSchema, EMPTY_CRITERIA, feedSnapshotSchema } from '@festival-tables/domain';
import type { Store } from 'tinybase/store';
import { z } from 'zod';

import type { WritableObservable } from '../async/observable';
import type { BrowserChoice } from '../services/browser';
import { type AlertTable, createAlertTable } from './alert-table';
import { createStoredValue } from './stored-value';

const feedCacheSchema = z.object({
  feed: feedSnapshotSchema,
  /** The server's time minus the phone's time. */
  clockOffsetMs: z.number(),
});
export type FeedCache = z.infer<typeof feedCacheSchema>;

export interface StoredValues {
  /** Null until this installation has discarded the tokens of an earlier one. */
  installId: string | null;
  isOnboardingComplete: boolean;
  isCrashReportingEnabled: boolean;
  /** True from "Delete my data" until the user does something that needs a session. */
  isAccountDeleted: boolean;
  browserChoice: BrowserChoice;
  filter: Criteria;
  feedCache: FeedCache | null;
}

export interface AppData {
  values: { [Name in keyof StoredValues]: WritableObservable<StoredValues[Name]> };
  alerts: AlertTable;
}

/** Gives typed access to two loaded stores. The feed has its own, so that a refresh rewrites nothing else. */
export function createAppData(userStore: Store, feedStore: Store): AppData {
  return {
    values: {
      installId: createStoredValue(userStore, 'installId', z.string().nullable(), null),
      isOnboardingComplete: createStoredValue(userStore, 'isOnboardingComplete', z.boolean(), false),
      isCrashReportingEnabled: createStoredValue(userStore, 'isCrashReportingEnabled', z.boolean(), true),
      isAccountDeleted: createStoredValue(userStore, 'isAccountDeleted', z.boolean(), false),
      browserChoice: createStoredValue(userStore, 'browserChoice', z.enum(['in-app', 'external']), 'in-app'),
      filter: createStoredValue(userStore, 'filter', criteriaSchema, EMPTY_CRITERIA),
      feedCache: createStoredValue(feedStore, 'feedCache', feedCacheSchema.nullable(), null),
    },
    alerts: createAlertTable(userStore),
  };
}
