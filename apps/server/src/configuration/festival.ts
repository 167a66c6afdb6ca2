import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { MAX_TENT_COUNT, seasonSchema, slotSchema, tentSchema, timeSchema } from '@festival-tables/domain';
import { z } from 'zod';

import { portalConfigSchema } from '../portals/portal-config.ts';
import { ConfigurationError } from './configuration-error.ts';

export const DEFAULT_FESTIVAL_FILE = fileURLToPath(new URL('../../config/festival.json', import.meta.url));

/** Request slots per index interval that a limiter needs beyond its index reads, so that details are read. */
const MIN_SPARE_SLOT_COUNT = 2;

const rateLimitSchema = z.strictObject({
  minIntervalMs: z.int().nonnegative(),
  scope: z.enum(['tent', 'shared']),
});

const shiftSchema = z.strictObject({
  keyword: z.string().min(1),
  slot: slotSchema,
  startTime: timeSchema,
  endTime: timeSchema,
});

const festivalTentSchema = z.strictObject({ ...tentSchema.shape, portal: portalConfigSchema });
export type FestivalTent = z.infer<typeof festivalTentSchema>;

const festivalFieldsSchema = z.strictObject({
  season: seasonSchema,
  indexIntervalMs: z.int().positive(),
  rateLimits: z.record(z.string(), rateLimitSchema),
  shifts: z.array(shiftSchema),
  tents: z.array(festivalTentSchema).max(MAX_TENT_COUNT),
});
export type Festival = z.infer<typeof festivalFieldsSchema>;

export const festivalSchema = festivalFieldsSchema.superRefine((festival, context) => {
  for (const message of new Set(festival.tents.flatMap((tent) => listTentErrors(tent, festival)))) {
    context.addIssue({ code: 'custom', message });
  }
});

export interface LimiterGroup {
  minIntervalMs: number;
  tents: FestivalTent[];
}

/** Groups the active tents by the rate limiter that they share. */
export function listLimiterGroups(festival: Festival): LimiterGroup[] {
  return Object.entries(festival.rateLimits).flatMap(([portalType, { minIntervalMs, scope }]) => {
    const tents = festival.tents.filter((tent) => tent.active && tent.portal.type === portalType);
    const tentGroups = Map.groupBy(tents, (tent) => (scope === 'shared' ? portalType : tent.id));
    return Array.from(tentGroups.values(), (groupTents) => ({ minIntervalMs, tents: groupTents }));
  });
}

export async function loadFestival(path: string): Promise<Festival> {
  try {
    // TextDecoder drops the byte order mark that Windows editors write.
    return festivalSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(path))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? `\n${z.prettifyError(error)}` : String(error);
    throw new ConfigurationError(`Cannot load FESTIVAL_FILE ${path}: ${reason}`, { cause: error });
  }
}

function listTentErrors(tent: FestivalTent, festival: Festival): string[] {
  const errors: string[] = [];
  const portalType = tent.portal.type;
  if (festival.tents.filter(({ id }) => id === tent.id).length > 1) {
    errors.push(`tents has more than one entry with id "${tent.id}"`);
  }
  if (!(portalType in festival.rateLimits)) {
    errors.push(`rateLimits has no entry for portal type "${portalType}"`);
  }

  const group = listLimiterGroups(festival).find(({ tents }) => tents.includes(tent));
  const minIndexIntervalMs = group ? group.minIntervalMs * (group.tents.length + MIN_SPARE_SLOT_COUNT) : 0;
  if (festival.indexIntervalMs < minIndexIntervalMs) {
    errors.push(
      `indexIntervalMs must be at least ${minIndexIntervalMs} for the rate limit of "${portalType}", got ${festival.indexIntervalMs}`,
    );
  }
  return errors;
}
