import type { FeedSummary } from '@festival-tables/domain';

export interface HomeWidget {
  writeCache: (summary: FeedSummary) => Promise<void>;
}
