import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ItemRow } from '@/domain/gantt/rows';
import { countOverdueDays } from '@/domain/task-tree';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatFraction } from '@/i18n/numbers';
import { withOpacity } from '@/theme/colors';
import { BORDER_WIDTH, ICON_SIZE, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { getTitleInsets, isNarrowTitleColumn } from './chart-layout';
import { getDateActionProps } from './row-accessibility';
import type { RowHandlers } from './row-handlers';

const HIGHLIGHT_OPACITY = 0.07;
const WIDE_VARIANTS = ['body', 'strongBody'] as const;
const NARROW_VARIANTS = ['caption', 'strongCaption'] as const;

interface TitleRowProps extends RowHandlers {
  row: ItemRow;
  top: number;
  height: number;
  titleWidth: number;
  isExpanded: boolean;
  isHighlighted: boolean;
  isLast: boolean;
  onSetExpanded: (rowId: string, isExpanded: boolean) => void;
}

/** A row's title, and the divider and highlight that run behind its part of the timeline. */
export const TitleRow = memo(function TitleRow(props: TitleRowProps): ReactElement {
  const { row, top, height, titleWidth, isExpanded, isHighlighted, isLast } = props;
  const { onOpenRow, onSetExpanded, onCommitDrag } = props;
  const strings = useDictionary();
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const { title, parentTitle, progress, isNested } = row;
  const isNarrow = isNarrowTitleColumn(titleWidth);
  const insets = getTitleInsets(titleWidth);
  const overdueDayCount = row.node ? countOverdueDays(row.node, today) : 0;
  const [regularVariant, strongVariant] = isNarrow ? NARROW_VARIANTS : WIDE_VARIANTS;
  const details = [
    title,
    parentTitle && strings.gantt.subtaskOf(parentTitle),
    progress && strings.projects.progressCount(progress),
    overdueDayCount > 0 && strings.tasks.overdueDays(overdueDayCount),
  ];
  const hasTopDivider = top > 0 && (!isNested || row.range === null);

  return (
    <View
      style={[
        styles.row,
        { top, height },
        hasTopDivider && styles.topDivider,
        isLast && styles.bottomDivider,
        isHighlighted && styles.highlight,
      ]}
    >
      <Touchable
        aria-label={strings.common.joinDetails(details)}
        onPress={() => onOpenRow(row)}
        pressedStyle={styles.pressedCell}
        style={[
          styles.cell,
          {
            width: titleWidth,
            paddingLeft: isNested && !parentTitle ? insets.nestedTitle : insets.title,
            paddingRight: insets.end,
          },
          isHighlighted && styles.highlight,
        ]}
        {...(onCommitDrag && getDateActionProps(row, today, strings, onCommitDrag))}
      >
        <View style={styles.titles}>
          {parentTitle !== null && (
            <AppText variant="micro" color="secondaryText" numberOfLines={1}>
              {parentTitle}
            </AppText>
          )}
          <AppText variant={isNested ? regularVariant : strongVariant} isScaleLimited numberOfLines={1}>
            {title}
          </AppText>
        </View>
        {progress && !isNarrow && (
          <AppText variant="caption" color="secondaryText" isScaleLimited>
            {formatFraction(progress)}
          </AppText>
        )}
        {overdueDayCount > 0 && <Icon name="error" size={ICON_SIZE.sm} color="danger" />}
      </Touchable>
      {row.isExpandable && (
        <Touchable
          aria-label={(isExpanded ? strings.tasks.collapse : strings.tasks.expand)(title)}
          aria-expanded={isExpanded}
          onPress={() => onSetExpanded(row.id, !isExpanded)}
          style={[styles.toggle, { paddingLeft: insets.chevron }]}
        >
          <Icon name={isExpanded ? 'expand-more' : 'chevron-right'} size={insets.chevronSize} />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { position: 'absolute', left: 0, right: 0 },
  bottomDivider: { borderBottomWidth: BORDER_WIDTH.thin, borderColor: colors.divider },
  topDivider: { borderTopWidth: BORDER_WIDTH.thin, borderColor: colors.divider },
  highlight: { backgroundColor: withOpacity(colors.accent, HIGHLIGHT_OPACITY) },
  cell: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pressedCell: { backgroundColor: colors.fillPressed },
  titles: { flex: 1 },
  toggle: { position: 'absolute', top: 0, bottom: 0, left: 0, width: TOUCH_TARGET_SIZE, justifyContent: 'center' },
}));
