import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { AttachmentSection } from '@/components/attachments/AttachmentSection';
import { getRowLayout } from '@/components/tasks/row-layout';
import { useConfirmTaskDeletion } from '@/components/tasks/use-confirm-task-deletion';
import { FooterButtons } from '@/components/ui/FooterButtons';
import type { TaskNode } from '@/domain/task-tree';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useDictionary } from '@/hooks/use-app-store';
import { useContentBottomInset } from '@/hooks/use-content-bottom-inset';
import { useIsKeyboardVisible, useIsShortWithKeyboard } from '@/hooks/use-keyboard';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { useOpenTask, useTaskEditor, useTaskEditorState } from '@/hooks/use-task-detail';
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
  const [focusedMemoOffset, setFocusedMemoOffset] = useState<number | null>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isHeaderHidden = useIsShortWithKeyboard();
  const [listHeight, setListHeight] = useState(Infinity);
  const isComposerOpen = useTaskEditorState((state) => state.composerTarget !== null);
  const layout = getRowLayout(width - 2 * SPACING.xl, rowScale);
  useAndroidBack(() => openTask(null), useIsFocused() && !isComposerOpen);

  // iOS does not scroll a multi-line input into view when the keyboard shrinks the list.
  useEffect(() => {
    if (isKeyboardVisible && focusedMemoOffset !== null) listRef.current?.scrollToOffset({ offset: focusedMemoOffset });
  }, [isKeyboardVisible, focusedMemoOffset, listHeight]);

  const saveAndClose = useSingleFlight(async () => {
    if (await editor.save()) editor.showTask(null);
    else listRef.current?.scrollToOffset({ offset: 0 });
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
          <View style={styles.sections}>
            <TaskForm node={node} visibleHeight={listHeight} onMemoFocusChange={setFocusedMemoOffset} />
            <AttachmentSection taskId={node.task.id} />
            {node.task.parentId === null && <SubtaskHeading parent={node} />}
          </View>
        }
        onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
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
