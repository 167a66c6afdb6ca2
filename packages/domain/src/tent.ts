import { z } from 'zod';

import { timestampSchema } from './festival-time.ts';

export const MAX_TENT_COUNT = 100;

export const tentIdSchema = z
  .string()
  .regex(/^[a-z0-9-]{1,40}$/, 'must be 1 to 40 lower-case letters, digits or hyphens');

// A pattern rather than z.url(): the phone's URL polyfill is too slow to run on every listing of a feed.
export const bookingUrlSchema = z.string().regex(/^https:\/\/[^\s/]\S*$/, 'must be an https URL');

const tentStatusSchema = z.enum(['ok', 'pending', 'unreachable', 'blocked', 'unrecognized', 'disabled']);
export type TentStatus = z.infer<typeof tentStatusSchema>;

export const tentSchema = z.object({
  id: tentIdSchema,
  name: z.string().min(1).max(100),
  bookingUrl: bookingUrlSchema,
  active: z.boolean(),
  sortOrder: z.int(),
});
export type Tent = z.infer<typeof tentSchema>;

export const feedTentSchema = tentSchema.extend({
  status: tentStatusSchema,
  lastSuccessfulReadAt: timestampSchema.nullable(),
});
export type FeedTent = z.infer<typeof feedTentSchema>;
