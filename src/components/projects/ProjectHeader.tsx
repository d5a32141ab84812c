import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchBar } from '@/components/tasks/SearchBar';
import { IconButton } from '@/components/ui/IconButton';
import { summarizeProject } from '@/domain/project-summary';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useIsKeyboardVisible } from '@/hooks/use-keyboard';
import { useProjectPaneWidth } from '@/hooks/use-project-pane-width';
import { useProjectView } from '@/hooks/use-project-view';
import { useIsComposerOpen } from '@/hooks/use-task-detail';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SPACING } from '@/theme/metrics';

import { ProjectCounters } from './ProjectCounters';
import { ProjectMenuButton } from './ProjectMenuButton';
import { ProjectTitle } from './ProjectTitle';

const COUNTERS_MIN_WIDTH = 270;
const LARGE_TITLE_MIN_WIDTH = 560;
const INLINE_CONTROLS_MIN_WIDTH = 900;
const SHORT_INLINE_CONTROLS_MIN_WIDTH = 540;
const SUMMARY_MIN_WIDTH = 1040;

interface ProjectHeaderProps {
  tab: 'list' | 'gantt';
  /** The tab's own controls: on the title's line if they fit, otherwise under it. */
  controls?: ReactNode;
}

export function ProjectHeader({ tab, controls }: ProjectHeaderProps): ReactElement {
  const strings = useDictionary();
  const navigation = useNavigation();
  const { projectId, tree, filter, isFiltered, setFilter, clearFilter, revealTask, openComposer } = useProjectView();
  const name = useAppState((state) => state.records.projects.get(projectId)?.name ?? '');
  const { isCompact, isShort, rowScale } = useWindowLayout();
  const width = useProjectPaneWidth() / rowScale;
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isComposerOpen = useIsComposerOpen();
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  if (!isFocused && isSearchRequested) setIsSearchRequested(false);

  const hasTasks = tree.length > 0;
  // Above the keyboard, the rows need the height more than the header does.
  const hasCounters = tab === 'list' && !isShort && !isKeyboardVisible && width >= COUNTERS_MIN_WIDTH;
  const isComposing = isKeyboardVisible && isComposerOpen;
  const isSearchPinned = tab === 'list' && !isCompact && !isShort;
  const isSearchShown = hasTasks && ((isSearchPinned && !isComposing) || isSearchRequested || isFiltered);
  const hasInlineControls = width >= (isShort ? SHORT_INLINE_CONTROLS_MIN_WIDTH : INLINE_CONTROLS_MIN_WIDTH);
  const hasSummary = tab === 'list' ? isShort && width >= LARGE_TITLE_MIN_WIDTH : width >= SUMMARY_MIN_WIDTH;

  function toggleSearch(): void {
    if (isSearchShown) clearFilter();
    setIsSearchRequested(!isSearchShown);
  }

  return (
    <View
      style={[styles.header, isCompact ? styles.compactHeader : styles.regularHeader, isShort && styles.shortHeader]}
    >
      <View style={[styles.titleRow, isCompact && styles.compactTitleRow]}>
        {isCompact && (
          <IconButton icon="arrow-back" label={strings.common.back} onPress={() => navigation.getParent()?.goBack()} />
        )}
        <ProjectTitle
          name={name}
          isLarge={!isCompact && !isShort && width >= LARGE_TITLE_MIN_WIDTH}
          summary={hasSummary ? summarizeProject(tree) : undefined}
        />
        {hasInlineControls && controls}
        {hasTasks && !isSearchPinned && (
          <IconButton
            icon={isSearchShown ? 'search-off' : 'search'}
            label={isSearchShown ? strings.tasks.closeSearch : strings.tasks.search}
            onPress={toggleSearch}
          />
        )}
        <ProjectMenuButton projectId={projectId} projectName={name} tab={tab} onTasksAdded={revealTask} />
        {!isCompact && (
          <IconButton
            icon="add"
            label={strings.tasks.addTask}
            variant="primary"
            onPress={openComposer}
            style={styles.addButton}
          />
        )}
      </View>
      {hasCounters && <ProjectCounters projectId={projectId} />}
      {!hasInlineControls && controls}
      {/* Its input is uncontrolled, so it remounts to show what was typed on the other tab. */}
      {isSearchShown && (
        <SearchBar
          key={String(isFocused)}
          filter={filter}
          onChange={setFilter}
          autoFocus={isSearchRequested}
          onFocus={() => setIsSearchRequested(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  regularHeader: { paddingTop: SPACING.xxl, paddingLeft: SPACING.xl, paddingRight: SPACING.lg },
  compactHeader: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingHorizontal: SPACING.md },
  shortHeader: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  compactTitleRow: { gap: 0, marginHorizontal: -SPACING.sm },
  addButton: { marginLeft: SPACING.xs },
});
