import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDictionary } from '@/hooks/use-app-store';
import type { OverlayProps } from '@/hooks/use-overlay';
import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface UnsavedChangesDialogProps extends OverlayProps {
  onSave: () => void;
  onDiscard: () => void;
}

export function UnsavedChangesDialog({ onSave, onDiscard, onClose }: UnsavedChangesDialogProps): ReactElement {
  const { common } = useDictionary();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Dialog
      title={common.unsavedTitle}
      presentation="centered"
      onDismiss={onClose}
      footer={
        <View style={styles.buttons}>
          <Button label={common.keepEditing} onPress={onClose} style={styles.button} />
          <Button
            label={common.discard}
            variant="destructive"
            onPress={() => closeAndRun(onDiscard)}
            style={styles.button}
          />
          <Button
            label={common.save}
            variant="primary"
            onPress={() => closeAndRun(onSave)}
            style={[styles.button, styles.saveButton]}
          />
        </View>
      }
    >
      <AppText color="secondaryText">{common.unsavedMessage}</AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
  saveButton: { minWidth: '38%' },
});
