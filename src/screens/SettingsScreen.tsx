import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CalendarCard } from '@/components/settings/CalendarCard';
import { LanguageCard } from '@/components/settings/LanguageCard';
import { PrivacyCard } from '@/components/settings/PrivacyCard';
import { StorageCard } from '@/components/settings/StorageCard';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useDictionary, useServices } from '@/hooks/use-app-store';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { SPACING } from '@/theme/metrics';

const MAX_CONTENT_WIDTH = 720;

export function SettingsScreen(): ReactElement {
  const strings = useDictionary();
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const { gutter, isCompact, isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const hasSmallHeader = isCompact || isShort;
  const columnStyle = [styles.column, { paddingHorizontal: gutter }];

  return (
    <Screen>
      <View style={[columnStyle, styles.header, !hasSmallHeader && styles.largeHeader]}>
        <IconButton icon="arrow-back" label={strings.common.back} onPress={navigation.goBack} style={styles.back} />
        <AppText role="heading" aria-level={1} variant={hasSmallHeader ? 'dialogTitle' : 'pageTitle'}>
          {strings.settings.title}
        </AppText>
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xxl }}>
        <View style={[columnStyle, styles.cards]}>
          <LanguageCard />
          <CalendarCard />
          <StorageCard />
          <PrivacyCard />
          <AppText variant="caption" color="secondaryText" style={styles.version}>
            {strings.settings.version(appVersion)}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  largeHeader: { gap: SPACING.xs, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  // Aligns the arrow, not its larger touch target, with the edge of the cards.
  back: { marginLeft: -SPACING.md },
  cards: { gap: SPACING.md },
  version: { marginTop: SPACING.xs, textAlign: 'center' },
});
