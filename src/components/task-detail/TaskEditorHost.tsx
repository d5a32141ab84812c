import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { TaskComposer } from '@/components/tasks/TaskComposer';
import { TouchShield } from '@/components/ui/TouchShield';
import type { TaskDraft } from '@/domain/schemas';
import { useAppStore } from '@/hooks/use-app-store';
import { useDraftBackup } from '@/hooks/use-draft-backup';
import { useBottomSafeInset, useIsKeyboardVisible } from '@/hooks/use-keyboard';
import { ContentWidthContext, TaskEditorContext } from '@/hooks/use-task-detail';
import { useScreenRemovalGuard } from '@/hooks/use-unsaved-changes';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { createTaskEditor } from '@/store/task-editor-store';
import { SPACING } from '@/theme/metrics';
import { BOTTOM_BAR_HEIGHT, RAIL_WIDTH } from '@/theme/window-layout';

import { DOCKED_MARGIN, TaskDetailPane } from './TaskDetailPane';

const MIN_CONTENT_WIDTH = 360;

function getDockedWidth(windowWidth: number): number {
  if (windowWidth >= 1180) return 440;
  return windowWidth >= 1000 ? 380 : 340;
}

interface TaskEditorHostProps {
  children: ReactNode;
  /** True if `children` have the project's rail or bottom bar. */
  hasTabBar?: boolean;
  initialDraft?: TaskDraft;
  onTaskAdded?: (taskId: string) => void;
}

/** Gives a screen its task detail and composer. It fills the window, and leaves the top and left insets to `children`. */
export function TaskEditorHost({
  children,
  hasTabBar = false,
  initialDraft,
  onTaskAdded,
}: TaskEditorHostProps): ReactElement {
  const appStore = useAppStore();
  const navigation = useNavigation();
  const [editor] = useState(() => createTaskEditor(appStore, initialDraft));
  const openTaskId = useStore(editor.store, (state) => state.openTaskId);
  const composerTarget = useStore(editor.store, (state) => state.composerTarget);
  const hasUnsavedChanges = useStore(editor.store, editor.hasUnsavedEdits);
  const { width, isCompact } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomSafeInset();
  const isKeyboardVisible = useIsKeyboardVisible();

  const safeWidth = width - insets.left - insets.right;
  const railWidth = hasTabBar && !isCompact ? RAIL_WIDTH : 0;
  const dockedWidth = getDockedWidth(width);
  const isDocked = openTaskId !== null && safeWidth - railWidth - dockedWidth - DOCKED_MARGIN >= MIN_CONTENT_WIDTH;
  const isCovered = openTaskId !== null && !isDocked;
  const paneWidth = isDocked ? dockedWidth + DOCKED_MARGIN : 0;
  const hasBottomBar = hasTabBar && isCompact && !isCovered && !isKeyboardVisible;
  const composerFrame = {
    left: insets.left + (isCovered ? 0 : railWidth),
    right: insets.right + paneWidth,
    bottom: bottomInset + (hasBottomBar ? BOTTOM_BAR_HEIGHT : 0),
  };

  useEffect(() => editor.subscribeToRecords(), [editor]);
  useDraftBackup(editor);
  useScreenRemovalGuard({ hasUnsavedChanges, save: editor.save }, () => editor.showTask(null));
  // A back swipe over a covering detail would leave the whole project.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isCovered }), [navigation, isCovered]);

  return (
    <TaskEditorContext value={editor}>
      <ContentWidthContext value={safeWidth - paneWidth}>
        <View style={styles.host}>
          <View
            aria-hidden={isCovered}
            collapsable={false}
            style={[styles.content, isCovered && styles.covered, !isDocked && { paddingRight: insets.right }]}
          >
            {children}
          </View>
          {openTaskId !== null && <TaskDetailPane taskId={openTaskId} dockedWidth={isDocked ? dockedWidth : null} />}
          {composerTarget && (
            <View style={[styles.composer, composerFrame]}>
              <TaskComposer target={composerTarget} onAdded={onTaskAdded} onClose={() => editor.showComposer(null)} />
            </View>
          )}
          <TouchShield key={String(openTaskId === null)} />
        </View>
      </ContentWidthContext>
    </TaskEditorContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
  covered: { pointerEvents: 'none' },
  composer: { position: 'absolute', padding: SPACING.sm, pointerEvents: 'box-none' },
});
