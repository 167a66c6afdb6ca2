import { getWeekdayIndex, listRemainingDates } from '@festival-tables/domain';

import type { PortalType } from '../../src/portals/portal-config.ts';
import type { PortalSimulator } from './portal-simulator.ts';
import { pickItem, type Random } from './random.ts';
import type { PortalOptions } from './simulated-portal.ts';
import type { SimulatedShift } from './simulated-shift.ts';
import { listTentInventory } from './tent-inventory.ts';

const FRIDAY_INDEX = 4;

/** The chance that a weekday's midday shift has a free table. */
const OFFER_PROBABILITIES: Record<PortalType, number> = {
  'festzelt-api': 0.6,
  'festzelt-livewire': 0.38,
  kaefer: 0.4,
};

/** Repeats over the Livewire tents, so that each variation of the form is in use. */
const LIVEWIRE_VARIATIONS: Partial<PortalOptions>[] = [
  {},
  { areaField: 'seatplan_group_id' },
  { areaField: null },
  { hasEmptyDateSelect: true },
  { hasLandingPage: true },
];

export interface TableChange {
  action: 'open' | 'remove';
  tentId: string;
  date: string;
  shift: string | null;
  area: string;
}

/** Fills every portal. The shipped festival gets about 700 listings, few of them on weekend evenings. */
export function populatePortals(simulator: PortalSimulator, random: Random): void {
  const { tents, season } = simulator.festival;
  for (const [tentIndex, tent] of tents.entries()) {
    const shifts = listTentInventory(tent, season).map((shift) => {
      const isOffered = random() < OFFER_PROBABILITIES[tent.portal.type] * getRelativeSupply(shift);
      const freeShare = isOffered ? 0.2 + 0.7 * random() : 0;
      return { ...shift, areas: shift.areas.filter(() => random() < freeShare) };
    });

    const portal = simulator.getPortal(tent.id);
    portal.setOptions(LIVEWIRE_VARIATIONS[tentIndex % LIVEWIRE_VARIATIONS.length] ?? {});
    portal.setShifts(shifts.filter(({ areas }) => areas.length > 0 || tent.portal.type === 'kaefer'));
  }
}

/** Opens or removes one table of today or later, with equal chance. Returns null when it found none to change. */
export function makeRandomChange(
  simulator: PortalSimulator,
  random: Random,
  nowMs: number,
): TableChange | null {
  const { tents, season } = simulator.festival;
  const tent = pickItem(tents, random);
  if (!tent) return null;

  const portal = simulator.getPortal(tent.id);
  const action = random() < 0.5 ? 'open' : 'remove';
  const listedShifts = portal.listShifts();
  const shifts =
    action === 'remove'
      ? listedShifts
      : listTentInventory(tent, season)
          .filter((shift) => random() < getRelativeSupply(shift))
          .map((shift) => omitFreeAreas(shift, listedShifts));

  const remainingDates = listRemainingDates(season, nowMs);
  const shift = pickItem(
    shifts.filter(({ date, areas }) => remainingDates.includes(date) && areas.length > 0),
    random,
  );
  const area = pickItem(shift?.areas ?? [], random);
  if (!shift || !area) return null;

  if (action === 'open') portal.openArea(shift, area);
  else portal.removeArea(shift.id, area.id);
  return { action, tentId: tent.id, date: shift.date, shift: shift.label, area: area.label };
}

function omitFreeAreas(shift: SimulatedShift, listedShifts: SimulatedShift[]): SimulatedShift {
  const freeAreas = listedShifts.find(({ id }) => id === shift.id)?.areas ?? [];
  return { ...shift, areas: shift.areas.filter((area) => !freeAreas.some(({ id }) => id === area.id)) };
}

/** Compares a shift with a weekday's midday. */
function getRelativeSupply({ date, label }: SimulatedShift): number {
  const isWeekend = getWeekdayIndex(date) >= FRIDAY_INDEX;
  if (label === 'Abend') return isWeekend ? 0.02 : 0.2;
  if (label === 'Nachmittag') return isWeekend ? 0.2 : 0.6;
  return isWeekend ? 0.4 : 1;
}
