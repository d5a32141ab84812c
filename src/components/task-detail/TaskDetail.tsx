import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { getRowLayout } from '@/components/tasks/row-layout';
import { useConfirmTaskDeletion } from '@/components/tasks/use-confirm-task-deletion';
import { FooterButtons } from '@/components/ui/FooterButtons';
import type { TaskNode } from '@/domain/task-tree';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useDictionary } from '@/hooks/use-app-store';
import { useContentBottomInset } from '@/hooks/use-content-bottom-inset';
import { FormViewportContext, useFormViewport } from '@/hooks/use-form-viewport';
import { useIsShortWithKeyboard } from '@/hooks/use-keyboard';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useIsComposerOpen, useOpenTask, useTaskEditor } from '@/hooks/use-task-detail';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { BORDER_WIDTH, SPACING } from '@/theme/metrics';

import { SubtaskHeading } from './SubtaskHeading';
import { SubtaskRow } from './SubtaskRow';
import { TaskDetailHeader } from './TaskDetailHeader';
import { TaskForm } from './TaskForm';

/** The form is the header of a virtualized list, because a parent can have thousands of subtasks. */
export function TaskDetail({ node, width }: { node: TaskNode; width: number }): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const editor = useTaskEditor();
  const openTask = useOpenTask();
  const confirmDeletion = useConfirmTaskDeletion();
  const { isShort, rowScale } = useWindowLayout();
  const paddingBottom = useContentBottomInset();
  const listRef = useRef<FlatList<TaskNode>>(null);
  const { viewport, contentRef, scrollViewProps } = useFormViewport((offset) =>
    listRef.current?.scrollToOffset({ offset }),
  );
  const isHeaderHidden = useIsShortWithKeyboard();
  const isComposerOpen = useIsComposerOpen();
  const layout = getRowLayout(width - 2 * SPACING.xl, rowScale);
  useAndroidBack(() => openTask(null), useIsFocused() && !isComposerOpen);

  const saveAndClose = useSingleFlight(async () => {
    if (await editor.save()) editor.showTask(null);
  });

  return (
    <View
      role="region"
      collapsable={false}
      aria-label={strings.tasks.detail}
      testID="task-detail"
      onAccessibilityEscape={() => openTask(null)}
      style={[styles.detail, isShort && styles.shortDetail]}
    >
      {!isHeaderHidden && <TaskDetailHeader node={node} />}
      <FlatList
        ref={listRef}
        data={node.subtasks}
        keyExtractor={(subtask) => subtask.task.id}
        renderItem={({ item }) => <SubtaskRow node={item} layout={layout} />}
        ListHeaderComponent={
          <View ref={contentRef} collapsable={false} style={styles.sections}>
            <FormViewportContext value={viewport}>
              <TaskForm node={node} layout={layout} />
            </FormViewportContext>
            <AttachmentSection taskId={node.task.id} />
            {node.task.parentId === null && <SubtaskHeading parent={node} />}
          </View>
        }
        {...scrollViewProps}
        windowSize={5}
        // On Android, clipping detaches a focused input that scrolls out of view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      <View style={[styles.footer, isShort && styles.shortFooter]}>
        <FooterButtons
          secondary={{
            label: strings.common.delete,
            icon: 'delete-outline',
            variant: 'destructive',
            onPress: () => confirmDeletion(node.task.id),
          }}
          primary={{ label: strings.common.save, onPress: saveAndClose }}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  detail: { flex: 1, paddingTop: SPACING.sm },
  shortDetail: { paddingTop: 0 },
  content: { paddingHorizontal: SPACING.xl },
  sections: { gap: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderTopWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
  shortFooter: { paddingVertical: SPACING.xs },
}));
