import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog, TWO_COLUMN_MAX_WIDTH } from '@/components/ui/Dialog';
import { FooterButtons } from '@/components/ui/FooterButtons';
import type { EpochDay } from '@/domain/dates';
import { getHolidayName } from '@/domain/holidays';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SPACING } from '@/theme/metrics';

import type { CalendarSelection } from './CalendarDay';
import { MonthCalendar } from './MonthCalendar';
import { useCalendarView } from './use-calendar-view';

interface CalendarDialogProps {
  title: string;
  selection: CalendarSelection;
  /** The day that was picked last. Its holiday name is shown. */
  pickedDay: EpochDay | null;
  fields?: ReactNode;
  presets: ReactNode;
  onClear: () => void;
  onDone: () => void;
  onDismiss: () => void;
}

/** The layout of both date dialogs. In a short window the calendar is beside the other controls. */
export function CalendarDialog({
  title,
  selection,
  pickedDay,
  fields,
  presets,
  onClear,
  onDone,
  onDismiss,
}: CalendarDialogProps): ReactElement {
  const { common, dates } = useDictionary();
  const { isShortAndWide: hasTwoColumns } = useWindowLayout();
  const { language, showJapaneseHolidays } = useAppState((state) => state.settings);
  const holidayName = showJapaneseHolidays && pickedDay !== null && getHolidayName(pickedDay, language);
  // A rotation moves the calendar and so remounts it.
  const view = useCalendarView(selection);
  const calendar = <MonthCalendar selection={selection} view={view} />;

  return (
    <Dialog
      title={title}
      maxWidth={hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : undefined}
      onDismiss={onDismiss}
      aside={hasTwoColumns && calendar}
      footer={
        <FooterButtons
          secondary={{ label: common.clear, onPress: onClear }}
          primary={{ label: common.done, onPress: onDone }}
        />
      }
    >
      <View>
        <View style={styles.controls}>
          {fields}
          <View style={styles.presets}>{presets}</View>
        </View>
        {!hasTwoColumns && calendar}
        {showJapaneseHolidays && (
          <AppText variant="strongCaption" color="danger" style={styles.holiday}>
            {holidayName ? `${dates.formatMonthAndDay(pickedDay)} · ${holidayName}` : '\u00A0'}
          </AppText>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  holiday: { textAlign: 'center' },
});
