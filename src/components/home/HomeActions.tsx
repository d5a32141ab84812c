import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectEditor } from '@/components/projects/ProjectEditor';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useActions, useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

export function HomeActions({ hasLabels }: { hasLabels: boolean }): ReactElement {
  const { projects } = useDictionary();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const { toggleLanguage } = useActions();
  const NewProjectButton = hasLabels ? Button : IconButton;
  return (
    <View style={styles.actions}>
      <Button
        testID="language-toggle"
        label={projects.otherLanguage}
        aria-label={projects.switchLanguage}
        icon={hasLabels ? 'translate' : undefined}
        variant="translucent"
        onPress={toggleLanguage}
        style={!hasLabels && styles.roundButton}
      />
      <IconButton
        icon="settings"
        label={projects.settings}
        variant="translucent"
        onPress={() => navigation.navigate('Settings')}
      />
      <NewProjectButton
        icon="add"
        label={projects.newProject}
        variant="primary"
        onPress={() => openOverlay(ProjectEditor, {})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  roundButton: { width: TOUCH_TARGET_SIZE, paddingHorizontal: 0 },
});
