import { type FeedSnapshot, GONE_LISTING_VISIBILITY_MS } from '@festival-tables/domain';

import type { Festival } from '../configuration/festival.ts';
import type { Database } from '../database/database.ts';
import { buildFeed } from './build-feed.ts';

/** `nowMs` becomes `generatedAt`. It precedes the queries, so the feed has every change committed by then. */
export async function loadFeed(database: Database, festival: Festival, nowMs: number): Promise<FeedSnapshot> {
  // States first: a tent must not be shown as read before the listings of that read.
  const tentStates = await database.selectFrom('tentStates').selectAll().execute();
  const listingRows = await database
    .selectFrom('listings')
    .selectAll()
    .where((where) =>
      where('status', '=', 'open').or('goneAt', '>=', new Date(nowMs - GONE_LISTING_VISIBILITY_MS)),
    )
    // The areas of one shift differ in few fields, so they compress best side by side.
    .orderBy('date')
    .orderBy('tentId')
    .orderBy('shiftId')
    .orderBy('id')
    .execute();
  return buildFeed({ festival, listingRows, tentStates, nowMs });
}
