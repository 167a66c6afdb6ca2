import type { z } from 'zod';

import { listingSchema } from './listing.ts';

const shiftSchema = listingSchema.pick({ tentId: true, date: true, slot: true, bookingType: true });

/** Reads a key made by `getGroupKey`, such as the one in a notification. Returns null for any other text. */
export function parseGroupKey(groupKey: string): z.infer<typeof shiftSchema> | null {
  const [tentId, date, slot, bookingType] = groupKey.split('|');
  return shiftSchema.safeParse({ tentId, date, slot, bookingType }).data ?? null;
}
