import { memo, type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { SegmentedProgressBar } from '@/components/ui/SegmentedProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { countOverdueTasks } from '@/domain/agenda';
import { summarizeProject } from '@/domain/project-summary';
import { getTaskTree } from '@/domain/records';
import type { Project } from '@/domain/schemas';
import { getProgressPercent } from '@/domain/status';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useFocusedAppState } from '@/hooks/use-focused-app-state';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { createThemedStyles } from '@/hooks/use-theme';
import { ICON_SIZE, RADIUS, SPACING } from '@/theme/metrics';

import { ProjectAvatar } from './ProjectAvatar';
import { useProjectMenuItems } from './use-project-menu-items';

interface ProjectCardProps {
  project: Project;
  width: number;
  onOpen: (projectId: string) => void;
}

export const ProjectCard = memo(function ProjectCard({ project, width, onOpen }: ProjectCardProps): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const openOverlay = useOpenOverlay();
  const createMenuItems = useProjectMenuItems();
  const menuButtonRef = useRef<View>(null);
  const tree = useFocusedAppState((state) => getTaskTree(state.records, project.id));
  const today = useAppState((state) => state.today);

  const summary = summarizeProject(tree);
  const percent = getProgressPercent(summary);
  const overdueCount = countOverdueTasks(tree, today);
  const dateText = summary.range ? strings.dates.formatRange(summary.range) : strings.common.noDates;
  const countText = strings.projects.progressCount(summary);
  const overdueText = overdueCount > 0 && strings.projects.overdueCount(overdueCount);

  function openMenu(): void {
    openOverlay(Menu, { title: project.name, items: createMenuItems(project), anchorRef: menuButtonRef });
  }

  return (
    <Card style={{ width }}>
      <Touchable
        testID={`project-card-${project.id}`}
        aria-label={strings.common.joinDetails([project.name, dateText, countText, overdueText, `${percent}%`])}
        onPress={() => onOpen(project.id)}
        onLongPress={openMenu}
        style={styles.content}
      >
        <View style={styles.header}>
          <ProjectAvatar projectId={project.id} name={project.name} size="large" />
          <View style={styles.names}>
            <AppText variant="cardTitle" numberOfLines={2}>
              {project.name}
            </AppText>
            {Boolean(project.description) && (
              <AppText variant="caption" color="secondaryText" numberOfLines={1}>
                {project.description}
              </AppText>
            )}
          </View>
        </View>
        <View style={styles.datePill}>
          <Icon name="calendar-today" size={ICON_SIZE.sm} color="text" />
          <AppText variant="caption" style={styles.shrinkable}>
            {dateText}
          </AppText>
        </View>
        <View style={styles.progress}>
          <View style={styles.figures}>
            <AppText variant="caption" color="secondaryText" style={styles.shrinkable}>
              {countText}
              {overdueText && ' · '}
              {overdueText && (
                <AppText variant="strongCaption" color="danger">
                  {overdueText}
                </AppText>
              )}
            </AppText>
            <AppText variant="strongBody">{`${percent}%`}</AppText>
          </View>
          <SegmentedProgressBar percent={percent} label={strings.projects.progress} />
        </View>
      </Touchable>
      <IconButton
        ref={menuButtonRef}
        icon="more-horiz"
        label={strings.common.menuFor(project.name)}
        onPress={openMenu}
        style={styles.menuButton}
      />
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, gap: SPACING.md + SPACING.xxs, padding: SPACING.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingRight: SPACING.xxxl },
  names: { flex: 1 },
  datePill: {
    alignSelf: 'flex-start',
    marginTop: 'auto',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingHorizontal: SPACING.md - SPACING.xxs,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.nested,
  },
  shrinkable: { flexShrink: 1 },
  progress: { gap: SPACING.sm },
  figures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  menuButton: { position: 'absolute', top: SPACING.xl, right: SPACING.sm },
}));
