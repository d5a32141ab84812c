import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useDictionary } from '@/hooks/use-app-store';
import { SPACING } from '@/theme/metrics';

import { SettingsCard } from './SettingsCard';

export function PrivacyCard(): ReactElement {
  const strings = useDictionary();
  return (
    <SettingsCard icon="lock-outline" title={strings.settings.privacy}>
      <View style={styles.content}>
        <AppText variant="strongBody">{strings.settings.privacyStatement}</AppText>
        <AppText color="secondaryText">{strings.settings.privacyDetails}</AppText>
      </View>
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
