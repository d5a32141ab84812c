import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { type TabOption, UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useContentWidth, useOpenTaskId } from '@/hooks/use-task-detail';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SPACING } from '@/theme/metrics';

import { HomeActions } from './HomeActions';
import { HomeCounters } from './HomeCounters';

const BUTTON_LABELS_MIN_WIDTH = 600;
const LARGE_TITLE_MIN_WIDTH = 385;
const TAB_ICONS_MIN_WIDTH = 350;

export type HomeTab = 'projects' | 'agenda' | 'timeline';

interface HomeHeaderProps {
  /** Null while there are no projects: the header then has no counters and no tabs. */
  tab: HomeTab | null;
  onSelectTab: (tab: HomeTab) => void;
}

export function HomeHeader({ tab, onSelectTab }: HomeHeaderProps): ReactElement {
  const strings = useDictionary();
  const skippedCount = useAppState((state) => state.skippedCount);
  const { gutter, isCompact, isShort, rowScale } = useWindowLayout();
  const width = useContentWidth() / rowScale;
  // In a short window the tabs share the buttons' line, and a docked task detail leaves no room for both.
  const hasActions = useOpenTaskId() === null || !isShort;

  const options: TabOption<HomeTab>[] = [
    { value: 'projects', label: strings.projects.title, icon: 'folder-open' },
    { value: 'agenda', label: strings.agenda.tab, icon: 'today' },
    { value: 'timeline', label: strings.agenda.timelineTab, icon: 'view-timeline' },
  ];
  const hasTabIcons = width >= (isShort ? BUTTON_LABELS_MIN_WIDTH : TAB_ICONS_MIN_WIDTH);
  const tabs = tab && (
    <UnderlineTabs
      options={hasTabIcons ? options : options.map(({ value, label }) => ({ value, label }))}
      selectedValue={tab}
      onSelect={onSelectTab}
      style={isShort && styles.fill}
    />
  );
  const title = (
    <AppText
      role="heading"
      aria-level={1}
      variant={width >= LARGE_TITLE_MIN_WIDTH ? 'pageTitle' : 'dialogTitle'}
      numberOfLines={1}
      style={styles.fill}
    >
      {strings.projects.title}
    </AppText>
  );

  return (
    <View
      style={[
        styles.header,
        { paddingHorizontal: gutter, paddingTop: isCompact || isShort ? SPACING.sm : SPACING.xxxl },
      ]}
    >
      <View style={styles.titleRow}>
        {isShort && tabs ? tabs : title}
        {hasActions && <HomeActions hasLabels={width >= BUTTON_LABELS_MIN_WIDTH && !isShort} />}
      </View>
      {skippedCount > 0 && <Notice isWarning message={strings.projects.skippedNotice(skippedCount)} />}
      {tab && !isShort && <HomeCounters onOpenAgenda={() => onSelectTab('agenda')} />}
      {!isShort && tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
