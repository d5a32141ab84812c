import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { buildPreviewTree } from '@/domain/outline/outline-tasks';
import type { OutlineError } from '@/domain/outline/outline-types';
import type { ParsedOutline } from '@/domain/outline/parse-outline';
import { summarizeProject } from '@/domain/project-summary';
import { flattenTree } from '@/domain/task-tree';
import { useDictionary } from '@/hooks/use-app-store';
import { SPACING } from '@/theme/metrics';

import { DateQuestionField } from './DateQuestionField';
import { OutlineHelp } from './OutlineHelp';
import { OutlineErrorRow, OutlineTaskRow } from './OutlineRows';

/** In viewport heights. Each edit renders every mounted row again, so few are mounted. */
const RENDER_WINDOW_SIZE = 5;

interface OutlinePreviewProps {
  outline: ParsedOutline;
  includesCaption: boolean;
  onChangeIncludesCaption: (includesCaption: boolean) => void;
  onSelectDate: (date: string) => void;
  onSelectError: (error: OutlineError) => void;
}

/** The tasks that the text describes. Its errors come first, so that one on a distant line is seen without scrolling. */
export function OutlinePreview({
  outline,
  includesCaption,
  onChangeIncludesCaption,
  onSelectDate,
  onSelectError,
}: OutlinePreviewProps): ReactElement {
  const strings = useDictionary().outline;
  const { entries, errors, warnings, exceededLimit, dateQuestion, captionLineNumber } = outline;
  const tree = buildPreviewTree(entries);
  const hasErrors = errors.length > 0;
  const errorSummary = dateQuestion?.selectedDate === null ? strings.chooseDate : strings.errorCount(errors.length);
  const warningText = warnings.map(({ code, subjects }) => strings.warnings[code](subjects)).join('\n');

  // Notices are hidden until the errors are fixed, so that they do not push the errors out of a small window.
  const header = (
    <View style={styles.notices}>
      {exceededLimit && <Notice isWarning message={strings.limits[exceededLimit]} />}
      {dateQuestion && (
        <DateQuestionField question={dateQuestion} range={summarizeProject(tree).range} onSelect={onSelectDate} />
      )}
      {!hasErrors && warningText !== '' && <Notice message={warningText} />}
      {captionLineNumber !== undefined && (!hasErrors || includesCaption) && (
        <Notice message={strings.captionFound(captionLineNumber)}>
          <View style={styles.captionSwitch}>
            <SwitchRow label={strings.includeCaption} isOn={includesCaption} onChange={onChangeIncludesCaption} />
          </View>
        </Notice>
      )}
    </View>
  );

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
        data={[...errors, ...flattenTree(tree)]}
        renderItem={({ item }) =>
          'code' in item ? <OutlineErrorRow error={item} onSelect={onSelectError} /> : <OutlineTaskRow node={item} />
        }
        windowSize={RENDER_WINDOW_SIZE}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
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
  notices: { gap: SPACING.sm, marginBottom: SPACING.sm },
  // The row's own height already separates it from the message and the edge of the notice.
  captionSwitch: { alignSelf: 'stretch', marginVertical: -SPACING.sm },
});
