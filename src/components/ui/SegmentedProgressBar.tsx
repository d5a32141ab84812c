import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clamp } from '@/domain/numbers';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { mixColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

const SEGMENT_COUNT = 15;
const SEGMENT_HEIGHT = 10;

/** The bar is empty only at 0% and full only at 100%. */
function countFilledSegments(percent: number): number {
  if (percent === 0 || percent === 100) return (percent / 100) * SEGMENT_COUNT;
  return clamp(Math.round((percent / 100) * SEGMENT_COUNT), 1, SEGMENT_COUNT - 1);
}

export function SegmentedProgressBar({ percent, label }: { percent: number; label: string }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const filledCount = countFilledSegments(percent);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => {
        const backgroundColor = mixColors(colors.progressStart, colors.progressEnd, index / (SEGMENT_COUNT - 1));
        return <View key={index} style={[styles.segment, index < filledCount && { backgroundColor }]} />;
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: SEGMENT_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.fill },
}));
