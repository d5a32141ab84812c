import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import { SPACING } from '@/theme/metrics';

import { SettingsCard } from './SettingsCard';

export function CalendarCard(): ReactElement {
  const strings = useDictionary();
  const { updateSettings } = useActions();
  const showJapaneseHolidays = useAppState((state) => state.settings.showJapaneseHolidays);
  return (
    <SettingsCard icon="calendar-month" title={strings.settings.calendar}>
      <View style={styles.content}>
        <SwitchRow
          label={strings.settings.showJapaneseHolidays}
          isOn={showJapaneseHolidays}
          onChange={(isOn) => updateSettings({ showJapaneseHolidays: isOn })}
        />
        <AppText variant="caption" color="secondaryText">
          {strings.settings.holidaysHint}
        </AppText>
      </View>
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
});
