import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, SPACING } from '@/theme/metrics';

import { getTitleInsets } from './chart-layout';

interface SectionTitleRowProps {
  rowId: string;
  itemCount: number;
  top: number;
  height: number;
  titleWidth: number;
  isExpanded: boolean;
  hasScheduleHint: boolean;
  onSetExpanded: (rowId: string, isExpanded: boolean) => void;
}

/** The "Unscheduled" heading. It lies above the timeline and covers the chart's whole width. */
export const SectionTitleRow = memo(function SectionTitleRow(props: SectionTitleRowProps): ReactElement {
  const { rowId, itemCount, top, height, titleWidth, isExpanded, hasScheduleHint, onSetExpanded } = props;
  const strings = useDictionary();
  const styles = useStyles();
  const insets = getTitleInsets(titleWidth);
  const title = strings.gantt.unscheduled(itemCount);
  return (
    <Touchable
      aria-label={title}
      aria-expanded={isExpanded}
      onPress={() => onSetExpanded(rowId, !isExpanded)}
      pressedStyle={styles.pressed}
      style={[styles.row, { top, height, paddingLeft: insets.chevron }, top > 0 && styles.topBorder]}
    >
      <Icon name={isExpanded ? 'expand-more' : 'chevron-right'} size={insets.chevronSize} />
      <AppText
        variant="strongCaption"
        color="secondaryText"
        isScaleLimited
        style={{ minWidth: titleWidth - insets.title }}
      >
        {title}
      </AppText>
      {hasScheduleHint && isExpanded && (
        <AppText variant="caption" color="mutedText" isScaleLimited numberOfLines={2} style={styles.hint}>
          {strings.gantt.scheduleHint}
        </AppText>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    borderColor: colors.divider,
    backgroundColor: colors.nested,
  },
  topBorder: { borderTopWidth: BORDER_WIDTH.thin },
  pressed: { backgroundColor: colors.fillPressed },
  hint: { flex: 1, paddingHorizontal: SPACING.sm },
}));
