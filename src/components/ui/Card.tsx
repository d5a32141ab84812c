import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';
import { RADIUS } from '@/theme/metrics';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { backgroundColor: colors.card, borderRadius: RADIUS.card, boxShadow: shadows.card },
}));
