import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

const ROW_HEIGHT = 52;

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
