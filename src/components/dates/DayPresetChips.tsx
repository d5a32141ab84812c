import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { EpochDay } from '@/domain/dates';
import { useAppState, useDictionary } from '@/hooks/use-app-store';

interface DayPresetChipsProps {
  /** The day after the previous task's end. */
  followingDay: EpochDay | null;
  onSelect: (day: EpochDay) => void;
}

export function DayPresetChips({ followingDay, onSelect }: DayPresetChipsProps): ReactElement {
  const strings = useDictionary();
  const today = useAppState((state) => state.today);
  return (
    <>
      <Chip label={strings.common.today} onPress={() => onSelect(today)} />
      <Chip label={strings.dates.tomorrow} onPress={() => onSelect(today + 1)} />
      {followingDay !== null && <Chip label={strings.dates.afterPreviousTask} onPress={() => onSelect(followingDay)} />}
    </>
  );
}
