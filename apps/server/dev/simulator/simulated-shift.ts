import { addDays, timeSchema, toEpochMs } from '@festival-tables/domain';

import type { Festival } from '../../src/configuration/festival.ts';
import { findShift } from '../../src/watcher/resolve-offers.ts';

const DEFAULT_HOURS = { startTime: '11:00', endTime: '16:30' };

/** One shift on one date, in terms that all three protocols can express. */
export interface SimulatedShift {
  /** Unique within its tent: the API's `uid`, Livewire's `booking_list_id` or Käfer's `slot_id`. */
  id: string;
  date: string;
  label: string | null;
  /** Only the API protocol publishes this. */
  isInstant?: boolean;
  /** The free areas. */
  areas: SimulatedArea[];
}

export interface SimulatedArea {
  /** Unique within its shift. Käfer has only the areas 1 and 2. */
  id: number;
  label: string;
  /** `HH:mm` at the festival, or an ISO instant. Default: the usual hours of the shift's label. */
  start?: string;
  end?: string;
  /** Published by Käfer, and by Livewire as `pax_options`. */
  seats?: number;
}

export function getAreaHours(
  shift: SimulatedShift,
  area: SimulatedArea | undefined,
  festival: Festival,
): { startMs: number; endMs: number } {
  const usualHours = findShift(shift.label ?? '', festival) ?? DEFAULT_HOURS;
  const start = area?.start ?? usualHours.startTime;
  const end = area?.end ?? usualHours.endTime;
  return {
    startMs: parseTime(start, shift.date, festival),
    endMs: parseTime(end, end <= start ? addDays(shift.date, 1) : shift.date, festival),
  };
}

function parseTime(time: string, date: string, { season }: Festival): number {
  return timeSchema.safeParse(time).success ? toEpochMs({ date, time }, season.timeZone) : Date.parse(time);
}
