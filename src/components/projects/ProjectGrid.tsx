import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sortProjects } from '@/domain/project-rules';
import { useFocusedAppState } from '@/hooks/use-focused-app-state';
import { useContentWidth } from '@/hooks/use-task-detail';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SPACING } from '@/theme/metrics';

import { ProjectCard } from './ProjectCard';

const TWO_COLUMN_MIN_WIDTH = 600;
const THREE_COLUMN_MIN_WIDTH = 1100;
const MIN_CARD_HEIGHT = 176;

function countColumns(width: number): number {
  if (width >= THREE_COLUMN_MIN_WIDTH) return 3;
  return width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}

export function ProjectGrid({ onOpenProject }: { onOpenProject: (projectId: string) => void }): ReactElement {
  const projects = useFocusedAppState((state) => state.records.projects);
  const { gutter, height } = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const width = useContentWidth();
  const columnCount = countColumns(width);
  const cardWidth = (width - 2 * gutter - (columnCount - 1) * SPACING.md) / columnCount;

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      data={sortProjects(projects.values())}
      numColumns={columnCount}
      renderItem={({ item }) => <ProjectCard project={item} width={cardWidth} onOpen={onOpenProject} />}
      initialNumToRender={Math.ceil(height / MIN_CARD_HEIGHT)}
      windowSize={3}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter, paddingBottom: bottom + gutter }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.lg },
  row: { gap: SPACING.md },
});
