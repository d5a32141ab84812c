import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { buildPreviewTree } from '@/domain/outline/outline-tasks';
import type { OutlineError } from '@/domain/outline/outline-types';
import type { ParsedOutline } from '@/domain/outline/parse-outline';
import { flattenTree } from '@/domain/task-tree';
import { useDictionary } from '@/hooks/use-app-store';
import { SPACING } from '@/theme/metrics';

import { OutlineHelp } from './OutlineHelp';
import { OutlineErrorRow, OutlineTaskRow } from './OutlineRows';

/** In viewport heights. Each edit renders every mounted row again, so few are mounted. */
const RENDER_WINDOW_SIZE = 5;

interface OutlinePreviewProps {
  outline: ParsedOutline;
  onSelectError: (error: OutlineError) => void;
}

/** The tasks that the text describes. Its errors come first, so that one on a distant line is seen without scrolling. */
export function OutlinePreview({ outline, onSelectError }: OutlinePreviewProps): ReactElement {
  const strings = useDictionary();
  const { entries, errors, warnings, exceededLimit } = outline;
  const tree = buildPreviewTree(entries);
  // Warnings wait until the errors are fixed, so that they do not push the errors out of a small window.
  const shownWarnings = errors.length > 0 ? [] : warnings;
  const noticeMessage = exceededLimit
    ? strings.outline.limits[exceededLimit]
    : shownWarnings.map(({ code, subjects }) => strings.outline.warnings[code](subjects)).join('\n');

  return (
    <>
      <View style={styles.heading}>
        <AppText variant="strongBody" isScaleLimited>
          {strings.outline.preview}
        </AppText>
        {errors.length > 0 && <FieldError message={strings.outline.errorCount(errors.length)} />}
        {errors.length === 0 && entries.length > 0 && (
          <AppText variant="caption" color="secondaryText" isScaleLimited>
            {strings.outline.summary(tree.length, entries.length - tree.length)}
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
        ListHeaderComponent={
          noticeMessage === '' ? null : <Notice isWarning={exceededLimit !== undefined} message={noticeMessage} />
        }
        ListHeaderComponentStyle={styles.header}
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
  header: { marginBottom: SPACING.sm },
});
