import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';
import { CONTROL_ROW_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 44;
const THUMB_SIZE = 20;

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: CONTROL_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  track: {
    width: TRACK_WIDTH,
    padding: SPACING.xxs + 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.strongBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
