import { isWeekendDate, listRemainingDates, type Season } from '@festival-tables/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { SeasonCalendar } from './season-calendar';
import { toggleValue } from './toggle-value';

interface DaysSectionProps {
  season: Season;
  nowMs: number;
  selectedDates: readonly string[];
  onChange: (dates: string[]) => void;
}

export function DaysSection({ season, nowMs, selectedDates, onChange }: DaysSectionProps): ReactNode {
  const { t } = useTranslation();
  const remainingDates = listRemainingDates(season, nowMs);
  const weekendDates = remainingDates.filter(isWeekendDate);
  const canAddWeekends = weekendDates.some((date) => !selectedDates.includes(date));

  const shortcut = canAddWeekends
    ? { label: t('filters.weekends'), onPress: () => onChange([...selectedDates, ...weekendDates]) }
    : { label: t('filters.clearDays'), onPress: () => onChange([]), isDisabled: selectedDates.length === 0 };

  return (
    <Section title={t('filters.days')} accessory={<Button {...shortcut} variant="text" size="small" />}>
      <SeasonCalendar
        season={season}
        selectableDates={remainingDates}
        selectedDates={selectedDates}
        onToggleDate={(date) => onChange(toggleValue(selectedDates, date))}
      />
    </Section>
  );
}
