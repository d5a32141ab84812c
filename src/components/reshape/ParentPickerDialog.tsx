import { memo, type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { listParentCandidates } from '@/domain/move-task';
import type { TaskNode } from '@/domain/task-tree';
import { foldText, normalizeLine } from '@/domain/text';
import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import type { OverlayProps } from '@/hooks/use-overlay';
import { useSingleFlight } from '@/hooks/use-single-flight';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { BORDER_WIDTH, SPACING } from '@/theme/metrics';

const ROW_HEIGHT = 56;
/** The half row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 6.5;

interface ParentRowProps {
  parent: TaskNode;
  onSelect: (parentId: string) => void;
}

const ParentRow = memo(function ParentRow({ parent, onSelect }: ParentRowProps): ReactElement {
  const { tasks, dates, common } = useDictionary();
  const styles = useStyles();
  const details = [parent.range ? dates.formatRange(parent.range) : common.noDates];
  if (parent.subtasks.length > 0) details.push(tasks.subtaskCount(parent.subtasks.length));
  return (
    <Touchable onPress={() => onSelect(parent.task.id)} style={styles.row} pressedStyle={styles.pressedRow}>
      <View style={styles.rowText}>
        <AppText variant="strongBody" numberOfLines={2} isScaleLimited>
          {parent.task.title}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2} isScaleLimited>
          {details.join(' · ')}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
});

/** Asks for the new parent of `node`, and moves the task there on the first tap. */
export function ParentPickerDialog({ node, onClose }: OverlayProps & { node: TaskNode }): ReactElement {
  const { structure } = useDictionary();
  const styles = useStyles();
  const { moveTaskToParent } = useActions();
  const { rowScale, isShort } = useWindowLayout();
  const records = useAppState((state) => state.records);
  const [query, setQuery] = useState('');

  const candidates = listParentCandidates(records, node);
  const foldedQuery = foldText(normalizeLine(query));
  const matches = candidates.filter(({ task }) => foldText(task.title).includes(foldedQuery));
  const maxHeight = MAX_VISIBLE_ROW_COUNT * ROW_HEIGHT * rowScale;
  // During a search the height is that of all candidates, so the field stays still as the matches change.
  const height = query === '' ? undefined : candidates.length * ROW_HEIGHT * rowScale;

  const moveToParent = useSingleFlight(async (parentId: string) => {
    if (await moveTaskToParent(node.task.id, parentId)) onClose();
  });

  return (
    <Dialog
      title={node.task.parentId === null ? structure.chooseParent : structure.moveToParent}
      onDismiss={onClose}
      isScrollable={false}
    >
      {!isShort && (
        <AppText color="secondaryText" numberOfLines={1}>
          {node.task.title}
        </AppText>
      )}
      <TextField
        label={structure.searchParents}
        placeholder={structure.searchParents}
        appearance="unlabeled"
        text={query}
        returnKeyType="search"
        onChangeText={setQuery}
      />
      <FlatList
        data={matches}
        keyExtractor={(parent) => parent.task.id}
        renderItem={({ item }) => <ParentRow parent={item} onSelect={moveToParent} />}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<AppText color="secondaryText">{structure.noMatchingParents}</AppText>}
        contentContainerStyle={styles.listContent}
        style={[styles.list, { height, maxHeight }]}
      />
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { marginHorizontal: -SPACING.xl },
  listContent: { paddingHorizontal: SPACING.xl },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
  pressedRow: { backgroundColor: colors.fillPressed },
  rowText: { flex: 1, gap: SPACING.xxs },
}));
