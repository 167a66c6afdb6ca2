import {
  BOOKING_TYPES,
  capitalizeText,
  type Criteria,
  formatBookingType,
  formatSlot,
  normalizeCriteria,
  type Season,
  type Slot,
  SLOTS,
  type Tent,
} from '@festival-tables/domain';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/use-language';
import { BOOKING_TYPE_ICONS } from '../../ui/booking-type-chip';
import type { IconSource } from '../../ui/icon';
import { Section } from '../../ui/section';
import { DaysSection } from './days-section';
import { TentList } from './tent-list';
import { ToggleGroup } from './toggle-group';

const SLOT_ICONS: Record<Slot, IconSource> = {
  midday: SunIcon,
  afternoon: SunHorizonIcon,
  evening: MoonStarsIcon,
};

interface CriteriaFormProps {
  criteria: Criteria;
  onChange: (criteria: Criteria) => void;
  season: Season;
  tents: readonly Tent[];
  nowMs: number;
}

/** The controls that Filters and the Alert editor share, as sections of a `ScreenScrollView`. */
export function CriteriaForm({ criteria, onChange, season, tents, nowMs }: CriteriaFormProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const changeCriteria = (changes: Partial<Criteria>): void =>
    onChange(normalizeCriteria({ ...criteria, ...changes }));

  return (
    <>
      <DaysSection
        season={season}
        nowMs={nowMs}
        selectedDates={criteria.dates}
        onChange={(dates) => changeCriteria({ dates })}
      />
      <Section title={t('filters.timeOfDay')}>
        <ToggleGroup
          options={SLOTS.map((slot) => ({
            value: slot,
            label: capitalizeText(formatSlot(slot, language)),
            icon: SLOT_ICONS[slot],
          }))}
          selectedValues={criteria.slots}
          onChange={(slots) => changeCriteria({ slots })}
        />
      </Section>
      <Section title={t('filters.booking')}>
        <ToggleGroup
          options={BOOKING_TYPES.map((bookingType) => ({
            value: bookingType,
            label: capitalizeText(formatBookingType(bookingType, language)),
            icon: BOOKING_TYPE_ICONS[bookingType],
          }))}
          selectedValues={criteria.bookingTypes}
          onChange={(bookingTypes) => changeCriteria({ bookingTypes })}
        />
      </Section>
      <Section title={t('filters.tents')}>
        <TentList
          tents={tents}
          selectedIds={criteria.tentIds}
          onChange={(tentIds) => changeCriteria({ tentIds })}
        />
      </Section>
    </>
  );
}
