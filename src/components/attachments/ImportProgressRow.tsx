import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { LiveText } from '@/components/ui/LiveText';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { ImportProgress } from '@/store/state';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

/** As high as the buttons that it replaces, so the layout does not shift. */
export function ImportProgressRow({ progress }: { progress: ImportProgress }): ReactElement {
  const strings = useDictionary().attachments;
  const { colors } = useTheme();
  const styles = useStyles();
  const label =
    progress === 'picking' ? strings.preparing : strings.progress(progress.completedCount + 1, progress.totalCount);
  return (
    <View accessible role="status" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <LiveText style={styles.label}>{label}</LiveText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.selected,
  },
  label: { flex: 1 },
}));
