import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { CHART_SCALES, type ChartScale } from '@/domain/gantt/timeline';
import { useDictionary } from '@/hooks/use-app-store';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SPACING } from '@/theme/metrics';

const TODAY_LABEL_MIN_WIDTH = 270;

interface ChartControlsProps {
  scale: ChartScale;
  onSelectScale: (scale: ChartScale) => void;
  onShowToday: () => void;
}

/** On a row of their own, the scale tabs are at its start and Today is at its end. */
export function ChartControls({ scale, onSelectScale, onShowToday }: ChartControlsProps): ReactElement {
  const strings = useDictionary();
  const { width, rowScale } = useWindowLayout();
  const TodayButton = width / rowScale >= TODAY_LABEL_MIN_WIDTH ? Button : IconButton;

  const options = CHART_SCALES.map((value) => ({
    value,
    label: strings.gantt.scales[value],
    testID: `gantt-scale-${value}`,
  }));
  return (
    <View style={styles.controls}>
      <UnderlineTabs options={options} selectedValue={scale} onSelect={onSelectScale} style={styles.tabs} />
      <TodayButton label={strings.common.today} icon="today" variant="translucent" onPress={onShowToday} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  tabs: { flexShrink: 1 },
});
