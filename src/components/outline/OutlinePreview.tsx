import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { buildPreviewTree } from '@/domain/outline/outline-tasks';
import { isIncompleteDateError, type OutlineError } from '@/domain/outline/outline-types';
import type { ParsedOutline } from '@/domain/outline/parse-outline';
import { summarizeProject } from '@/domain/project-summary';
import { flattenTree } from '@/domain/task-tree';
import { useDictionary } from '@/hooks/use-app-store';
import { SPACING } from '@/theme/metrics';

import { OutlineHelp } from './OutlineHelp';
import { type OutlineChoiceProps, OutlineNotices } from './OutlineNotices';
import { OutlineErrorRow, OutlineTaskRow } from './OutlineRows';

/** In viewport heights. Each edit renders every mounted row again, so few are mounted. */
const RENDER_WINDOW_SIZE = 5;

interface OutlinePreviewProps extends OutlineChoiceProps {
  outline: ParsedOutline;
  onSelectError: (error: OutlineError) => void;
}

/** One answer resolves every incomplete date, so the first stands for all while the question is open. */
function omitRepeatedDateErrors(errors: readonly OutlineError[]): OutlineError[] {
  const firstDateError = errors.find(({ code }) => isIncompleteDateError(code));
  return errors.filter((error) => error === firstDateError || !isIncompleteDateError(error.code));
}

/** The tasks that the text describes. Its errors come first, so that one on a distant line is seen without scrolling. */
export function OutlinePreview({ outline, onSelectError, ...choiceProps }: OutlinePreviewProps): ReactElement {
  const strings = useDictionary().outline;
  const { entries, errors, dateQuestion } = outline;
  const tree = buildPreviewTree(entries);
  const hasErrors = errors.length > 0;
  const isQuestionOpen = dateQuestion?.selectedDate === null;
  const shownErrors = isQuestionOpen ? omitRepeatedDateErrors(errors) : errors;
  const errorSummary = isQuestionOpen ? strings.chooseDate : strings.errorCount(errors.length);

  return (
    <>
      <View style={styles.heading}>
        <AppText variant="strongBody" isScaleLimited>
          {strings.preview}
        </AppText>
        {hasErrors && <FieldError message={errorSummary} />}
        {!hasErrors && entries.length > 0 && (
          <AppText variant="caption" color="secondaryText" isScaleLimited>
            {strings.summary(tree.length, entries.length - tree.length)}
          </AppText>
        )}
      </View>
      <FlatList
        data={[...shownErrors, ...flattenTree(tree)]}
        renderItem={({ item }) =>
          'code' in item ? <OutlineErrorRow error={item} onSelect={onSelectError} /> : <OutlineTaskRow node={item} />
        }
        windowSize={RENDER_WINDOW_SIZE}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={<OutlineNotices outline={outline} range={summarizeProject(tree).range} {...choiceProps} />}
        ListEmptyComponent={OutlineHelp}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginBottom: SPACING.xs + SPACING.xxs,
  },
});
