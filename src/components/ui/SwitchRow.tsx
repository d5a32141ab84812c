import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/hooks/use-theme';
import { CONTROL_ROW_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { FAST_TIMING } from './animations';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 44;
const THUMB_SIZE = 20;
const TRACK_PADDING = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, FAST_TIMING) }],
  }));
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: CONTROL_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.strongBorder,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
