import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LiveText } from '@/components/ui/LiveText';
import { useDictionary } from '@/hooks/use-app-store';
import { useTheme } from '@/hooks/use-theme';
import type { ImportProgress } from '@/store/import-selection';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

/** As high as the buttons that it replaces, so the layout does not shift. */
export function ImportProgressRow({ progress }: { progress: ImportProgress | 'picking' }): ReactElement {
  const strings = useDictionary().attachments;
  const { colors } = useTheme();
  const label =
    progress === 'picking' ? strings.preparing : strings.progress(progress.completedCount + 1, progress.totalCount);
  return (
    <View accessible role="status" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <LiveText color="secondaryText" style={styles.label}>
        {label}
      </LiveText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
