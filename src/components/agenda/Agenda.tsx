import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { getRowLayout } from '@/components/tasks/row-layout';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { createItemLayoutGetter } from '@/components/ui/item-layout';
import {
  AGENDA_SECTIONS,
  type AgendaItem,
  type AgendaSection,
  countAgendaTasks,
  listAgendaItems,
  sortAgendaItems,
} from '@/domain/agenda';
import { isUnfinished } from '@/domain/task-tree';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useBottomSafeInset } from '@/hooks/use-keyboard';
import { useRetainedIds } from '@/hooks/use-retained-ids';
import { useContentWidth } from '@/hooks/use-task-detail';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatNumber } from '@/i18n/numbers';
import { SPACING } from '@/theme/metrics';

import { AGENDA_ROW_HEIGHT, AgendaRow } from './AgendaRow';

const HEADING_HEIGHT = 48;

/** A section's heading, or one of its tasks. */
type Row = AgendaSection | AgendaItem;

function isItem(row: Row | undefined): row is AgendaItem {
  return typeof row === 'object';
}

function listRows(items: readonly AgendaItem[]): Row[] {
  return AGENDA_SECTIONS.flatMap((section) => {
    const sectionItems = sortAgendaItems(items.filter((item) => item.section === section));
    return sectionItems.length > 0 ? [section, ...sectionItems] : [];
  });
}

/** A task that is completed here stays in position until the tab is left, so a wrong tap can be corrected. */
export function Agenda(): ReactElement {
  const strings = useDictionary();
  const trees = useAppState((state) => state.records.treesByProjectId);
  const today = useAppState((state) => state.today);
  const { gutter, height, rowScale } = useWindowLayout();
  const layout = getRowLayout(useContentWidth() - 2 * gutter, rowScale);
  const bottomInset = useBottomSafeInset();

  const items = listAgendaItems(trees.values(), today);
  const counts = countAgendaTasks(trees.values(), today);
  const visibleIds = useRetainedIds(
    items.filter((item) => isUnfinished(item.node)).map((item) => item.node.task.id),
    today,
  );
  const rows = listRows(items.filter((item) => visibleIds.has(item.node.task.id)));

  function renderRow({ item: row, index }: ListRenderItemInfo<Row>): ReactElement {
    if (isItem(row))
      return (
        <AgendaRow
          node={row.node}
          layout={layout}
          isFirst={!isItem(rows[index - 1])}
          isLast={!isItem(rows[index + 1])}
        />
      );
    return (
      <View accessible role="heading" aria-level={2} style={[styles.heading, { height: HEADING_HEIGHT * rowScale }]}>
        <AppText variant="cardTitle" color={row === 'overdue' ? 'danger' : 'text'}>
          {strings.agenda.sections[row]}
        </AppText>
        <AppText color="secondaryText" isScaleLimited>
          {formatNumber(counts[row])}
        </AppText>
      </View>
    );
  }

  if (rows.length === 0)
    return (
      <EmptyState
        icon="event-available"
        title={strings.agenda.emptyTitle}
        message={strings.agenda.emptyMessage}
        bottomInset={bottomInset}
      />
    );
  return (
    <FlatList
      testID="agenda"
      data={rows}
      keyExtractor={(row) => (isItem(row) ? row.node.task.id : row)}
      renderItem={renderRow}
      getItemLayout={createItemLayoutGetter(
        rows.map((row) => (isItem(row) ? AGENDA_ROW_HEIGHT : HEADING_HEIGHT) * rowScale),
      )}
      initialNumToRender={Math.ceil(height / AGENDA_ROW_HEIGHT)}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: bottomInset + gutter }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.md },
});
