import { DAY_MS, listSeasonDates, type Season } from '@festival-tables/domain';

import type { FestivalTent } from '../../src/configuration/festival.ts';
import type { SimulatedArea, SimulatedShift } from './simulated-shift.ts';

const AREA_LABELS = [
  'Mittelschiff',
  'Galerie',
  'Boxen',
  'Balkon',
  'Seitenschiff Ost',
  'Seitenschiff West',
  'Galerie Nord',
  'Galerie Süd',
  'Hausbox',
  'Brauereibox',
  'Empore',
  'Stüberl',
  'Musikpodium',
  'Wirtsbox',
];
const KAEFER_AREA_LABELS = ['Innen', 'Außen'];
const LIVEWIRE_AREA_COUNT = 7;

const SHIFT_TYPES = [
  { label: 'Mittag', start: '11:30', earlyStart: '11:00', end: '15:00' },
  { label: 'Nachmittag', start: '15:15', earlyStart: '15:00', end: '18:15' },
  { label: 'Abend', start: '18:30', earlyStart: '18:00', end: '22:30' },
];

/** Lists every shift that a tent has in the season, with all its areas. Ids depend only on date and label. */
export function listTentInventory(tent: FestivalTent, season: Season): SimulatedShift[] {
  const { type } = tent.portal;
  const shiftTypes = SHIFT_TYPES.filter(({ label }) => type !== 'kaefer' || label !== 'Abend');

  return listSeasonDates(season).flatMap((date) =>
    shiftTypes.map(({ label, start, earlyStart, end }, typeIndex) => ({
      id: `${Date.parse(date) / DAY_MS}${typeIndex}`,
      date,
      label,
      isInstant: type === 'festzelt-api' && label !== 'Abend',
      areas: listAreaLabels(tent).map((areaLabel, areaIndex): SimulatedArea => ({
        id: areaIndex + 1,
        label: areaLabel,
        start: type === 'festzelt-api' && areaIndex % 3 === 2 ? earlyStart : start,
        end,
        seats: [8, 10, undefined][tent.sortOrder % 3],
      })),
    })),
  );
}

function listAreaLabels({ portal }: FestivalTent): string[] {
  switch (portal.type) {
    case 'festzelt-api':
      return AREA_LABELS;
    case 'festzelt-livewire':
      return AREA_LABELS.slice(0, LIVEWIRE_AREA_COUNT);
    case 'kaefer':
      return KAEFER_AREA_LABELS;
  }
}
