import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { LiveText } from '@/components/ui/LiveText';
import { type DayRange, toEpochDay } from '@/domain/dates';
import type { DateAnswer, DateQuestion } from '@/domain/outline/outline-types';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

interface DateQuestionFieldProps {
  question: DateQuestion;
  /** The range of the previewed tasks. */
  range: DayRange | null;
  onAnswer: (answer: DateAnswer) => void;
}

/** Offers the dates that an incomplete date can mean, and then shows the range that follows from the answer. */
export function DateQuestionField({ question, range, onAnswer }: DateQuestionFieldProps): ReactElement {
  const { outline, dates } = useDictionary();
  const styles = useStyles();
  const { cell, options, selectedDate } = question;
  return (
    <View style={styles.field}>
      <ChipGroup
        label={outline.dateQuestion(cell)}
        values={options}
        selectedValue={selectedDate}
        getLabel={(date) => dates.formatDate(toEpochDay(date))}
        onSelect={(date) => onAnswer({ cell, date })}
      />
      <LiveText variant="caption" color="secondaryText">
        {selectedDate !== null && range ? outline.resolvedRange(dates.formatRange(range)) : outline.dateQuestionHelp}
      </LiveText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    gap: SPACING.xxs,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.accent,
  },
}));
