import { readFile } from 'node:fs/promises';

import { dateSchema, isDateInSeason, type Season } from '@festival-tables/domain';
import { z } from 'zod';

import { ConfigurationError } from '../src/configuration/configuration-error.ts';

const instantSchema = z.iso.datetime({ offset: true });

const snapshotSchema = z.object({
  recordedAt: instantSchema,
  guestlists: z.array(
    z.object({
      uid: z.string(),
      date: dateSchema,
      shift: z.object({ label: z.string() }).nullable(),
      areas: z.array(z.object({ id: z.int(), label: z.string(), start: instantSchema, end: instantSchema })),
    }),
  ),
});

/** What one `festzelt-api` portal offered at one time. */
export type RecordedSnapshot = z.infer<typeof snapshotSchema>;

/** Loads a JSON Lines file with one snapshot on each line. */
export async function loadRecording(path: string, season: Season): Promise<RecordedSnapshot[]> {
  const bytes = await readFile(path).catch((error: unknown) => {
    throw new ConfigurationError(`Cannot read the recording ${path}: ${String(error)}`);
  });

  const snapshots: RecordedSnapshot[] = [];
  for (const [index, line] of new TextDecoder().decode(bytes).split('\n').entries()) {
    if (line.trim() === '') continue;
    try {
      snapshots.push(snapshotSchema.parse(JSON.parse(line)));
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new ConfigurationError(`Line ${index + 1} of ${path} is not a snapshot: ${reason}`);
    }
  }
  // Other dates are discarded, so an empty feed would equal every snapshot.
  if (!snapshots.some(({ guestlists }) => guestlists.some(({ date }) => isDateInSeason(date, season)))) {
    throw new ConfigurationError(
      `The recording has no date in the season, ${season.startDate} to ${season.endDate}`,
    );
  }
  return snapshots;
}
