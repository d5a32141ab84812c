import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { DURATION_PRESETS } from '@/domain/date-presets';
import { DAYS_PER_WEEK } from '@/domain/dates';
import { useDictionary } from '@/hooks/use-app-store';

export function DurationChips({ onSelect }: { onSelect: (dayCount: number) => void }): ReactElement[] {
  const { dates } = useDictionary();
  return DURATION_PRESETS.map((dayCount) => (
    <Chip
      key={dayCount}
      label={dayCount === DAYS_PER_WEEK ? dates.weekCount(1) : dates.dayCount(dayCount)}
      onPress={() => onSelect(dayCount)}
    />
  ));
}
