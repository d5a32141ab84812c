import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { TaskDates } from '@/domain/dates';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

import { DATE_FIELDS, type DateField, formatDateField } from './date-fields';

interface DateFieldTabsProps {
  dates: TaskDates;
  activeField: DateField;
  onSelect: (field: DateField) => void;
}

/** Shows both dates and chooses the one that the calendar sets. */
export function DateFieldTabs({ dates, activeField, onSelect }: DateFieldTabsProps): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {DATE_FIELDS.map((field) => (
        <Touchable
          key={field}
          role="tab"
          aria-selected={field === activeField}
          onPress={() => onSelect(field)}
          style={[styles.tab, field === activeField && styles.activeTab]}
        >
          <AppText variant="caption" color="secondaryText" isScaleLimited>
            {strings.dates[field]}
          </AppText>
          <AppText variant="strongBody" color={dates[field] === null ? 'secondaryText' : 'text'} isScaleLimited>
            {formatDateField(dates[field], strings)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  tabs: { flexDirection: 'row', gap: SPACING.sm },
  tab: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH.medium,
    borderColor: isDark ? colors.strongBorder : colors.divider,
    backgroundColor: colors.nested,
  },
  activeTab: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
