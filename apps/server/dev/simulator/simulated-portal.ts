import type { FestivalTent } from '../../src/configuration/festival.ts';
import type { Fault, RequestTarget } from './faults.ts';
import type { SimulatedArea, SimulatedShift } from './simulated-shift.ts';

const KAEFER_AREA_IDS = [1, 2];

/** The variations that real portals are known to have. */
export interface PortalOptions {
  /** Null responds with 404. */
  robotsTxt: string | null;
  /** API: the rows on one page of the index. */
  pageSize: number;
  /** API: reports `total` and `pages` as 0 although rows are present. */
  hasZeroPageCount: boolean;
  /** Livewire: the id of the area select. With null, a shift that has a free area is one table. */
  areaField: 'seatplan_area_id' | 'seatplan_group_id' | null;
  /** Livewire: the portal's URL shows a page that links to the form. */
  hasLandingPage: boolean;
  /** Livewire: without dates, the form has an empty date select instead of none. */
  hasEmptyDateSelect: boolean;
  /** Livewire: dates that are listed although they have no shift. */
  datesWithoutShifts: string[];
  /** Livewire: pads pages to the 60-80 KB of the real ones. */
  hasFullSizePages: boolean;
}

const DEFAULT_OPTIONS: PortalOptions = {
  robotsTxt: 'User-agent: *\nDisallow:\n',
  pageSize: 100,
  hasZeroPageCount: false,
  areaField: 'seatplan_area_id',
  hasLandingPage: false,
  hasEmptyDateSelect: false,
  datesWithoutShifts: [],
  hasFullSizePages: false,
};

/** What one tent's portal offers and how it misbehaves. It starts sold out and healthy. */
export class SimulatedPortal {
  readonly tent: FestivalTent;
  #options = DEFAULT_OPTIONS;
  #shifts = new Map<string, SimulatedShift>();
  #faults: { fault: Fault; remainingCount: number }[] = [];
  #sessionGeneration = 0;

  constructor(tent: FestivalTent) {
    this.tent = tent;
  }

  get options(): Readonly<PortalOptions> {
    return this.#options;
  }

  /** A Livewire session of an earlier generation has expired. */
  get sessionGeneration(): number {
    return this.#sessionGeneration;
  }

  setOptions(options: Partial<PortalOptions>): void {
    this.#options = { ...this.#options, ...options };
  }

  listShifts(): SimulatedShift[] {
    return [...this.#shifts.values()];
  }

  setShifts(shifts: SimulatedShift[]): void {
    for (const shift of shifts) this.#assertAreasFit(shift.areas);
    this.#shifts = new Map(shifts.map((shift) => [shift.id, structuredClone(shift)]));
  }

  /** Adds the shift too, when it is not listed. */
  openArea(shift: Omit<SimulatedShift, 'areas'>, area: SimulatedArea): void {
    this.#assertAreasFit([area]);
    const otherAreas = this.#shifts.get(shift.id)?.areas.filter(({ id }) => id !== area.id) ?? [];
    this.#shifts.set(shift.id, { ...shift, areas: [...otherAreas, area] });
  }

  /** A shift leaves the index with its last area, except on Käfer's portal, which lists sold-out shifts. */
  removeArea(shiftId: string, areaId: number): void {
    const shift = this.#shifts.get(shiftId);
    if (!shift) return;

    const areas = shift.areas.filter(({ id }) => id !== areaId);
    if (areas.length === 0 && this.tent.portal.type !== 'kaefer') this.#shifts.delete(shiftId);
    else this.#shifts.set(shiftId, { ...shift, areas });
  }

  injectFault(fault: Fault): void {
    this.#faults.push({ fault, remainingCount: fault.requestCount ?? Infinity });
  }

  clearFaults(): void {
    this.#faults = [];
  }

  expireSessions(): void {
    this.#sessionGeneration += 1;
  }

  /** Returns the oldest fault that applies to the request, and counts the request against it. */
  consumeFault(target: RequestTarget): Fault | null {
    const match = this.#faults.find(
      ({ fault, remainingCount }) => remainingCount > 0 && matchesTarget(fault, target),
    );
    if (!match) return null;
    match.remainingCount -= 1;
    return match.fault;
  }

  #assertAreasFit(areas: SimulatedArea[]): void {
    const invalidArea = areas.find(({ id }) => !KAEFER_AREA_IDS.includes(id));
    if (this.tent.portal.type === 'kaefer' && invalidArea) {
      throw new RangeError(`An area id of portal type "kaefer" must be 1 or 2, got ${invalidArea.id}`);
    }
  }
}

function matchesTarget(fault: Fault, target: RequestTarget): boolean {
  return (
    (fault.kind ? fault.kind === target.kind : target.kind !== 'robots') &&
    (fault.entryId === undefined || fault.entryId === target.entryId) &&
    (fault.shiftId === undefined || fault.shiftId === target.shiftId)
  );
}
