import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { buildPreviewTree } from '@/domain/outline/outline-tasks';
import type { OutlineError } from '@/domain/outline/outline-types';
import type { ParsedOutline } from '@/domain/outline/parse-outline';
import { flattenTree, type TaskNode } from '@/domain/task-tree';
import { useDictionary } from '@/hooks/use-app-store';
import { SPACING } from '@/theme/metrics';

import { OutlineHelp } from './OutlineHelp';
import { OutlineErrorRow, OutlineTaskRow } from './OutlineRows';

/** In viewport heights. Each keystroke renders every mounted row again, so few are mounted. */
const RENDER_WINDOW_SIZE = 5;

function renderRow({ item }: { item: OutlineError | TaskNode }): ReactElement {
  return 'code' in item ? <OutlineErrorRow error={item} /> : <OutlineTaskRow node={item} />;
}

/** The tasks that the text describes. Its errors come first, so that one on a distant line is seen without scrolling. */
export function OutlinePreview({ outline }: { outline: ParsedOutline }): ReactElement {
  const strings = useDictionary();
  const { entries, errors, warnings, exceededLimit } = outline;
  const tree = buildPreviewTree(entries);
  const warningMessages = warnings.map(({ code, subjects }) => strings.outline.warnings[code](subjects));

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
        renderItem={renderRow}
        windowSize={RENDER_WINDOW_SIZE}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <>
            {exceededLimit && <Notice isWarning message={strings.outline.limits[exceededLimit]} />}
            {warningMessages.length > 0 && <Notice message={warningMessages.join('\n')} />}
          </>
        }
        ListHeaderComponentStyle={(exceededLimit !== undefined || warnings.length > 0) && styles.header}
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
