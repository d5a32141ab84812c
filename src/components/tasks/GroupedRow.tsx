import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';
import { flattenColor } from '@/theme/colors';
import { BORDER_WIDTH, RADIUS } from '@/theme/metrics';

interface GroupedRowProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
}

/** One row of a card. A virtualized list has no view for the card, so its first and last rows draw the corners. */
export function GroupedRow({ isFirst, isLast, isSelected, style, ...viewProps }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        isFirst ? styles.first : styles.following,
        isLast && styles.last,
        isSelected && styles.selected,
        style,
      ]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  following: { borderTopWidth: BORDER_WIDTH.thin, borderColor: colors.divider },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, boxShadow: shadows.card },
  selected: { backgroundColor: flattenColor(colors.selected, colors.card) },
}));
