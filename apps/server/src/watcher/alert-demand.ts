import { type BookingType, type Criteria, matchesCriteria, type Slot, SLOTS } from '@festival-tables/domain';
import { sql } from 'kysely';

import type { Database } from '../database/database.ts';

/** The number of enabled alerts with these criteria, after splitting each alert by tent and date. */
export interface DemandRow extends Criteria {
  alertCount: number;
}

interface DemandTarget {
  tentId: string;
  date: string;
  /** Null when the entry's listings can be in any slot. */
  slot: Slot | null;
  bookingType: BookingType;
}

/** Splitting by tent and date bounds the result by the season's size, however many alerts there are. */
export async function loadAlertDemand(database: Database): Promise<DemandRow[]> {
  const { rows } = await sql<DemandRow>`
    select
      array_remove(array[tent_id], null) as tent_ids,
      array_remove(array[date], null) as dates,
      slots,
      booking_types,
      count(*)::integer as alert_count
    from alerts
    left join lateral unnest(alerts.tent_ids) as tent_id on true
    left join lateral unnest(alerts.dates) as date on true
    where enabled
    group by tent_id, date, slots, booking_types
  `.execute(database);
  return rows;
}

export function countMatchingAlerts(demand: readonly DemandRow[], target: DemandTarget): number {
  const listings = (target.slot ? [target.slot] : SLOTS).map((slot) => ({ ...target, slot }));
  let alertCount = 0;
  for (const row of demand) {
    if (listings.some((listing) => matchesCriteria(listing, row))) alertCount += row.alertCount;
  }
  return alertCount;
}
