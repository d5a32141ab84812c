import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { FooterButtons } from '@/components/ui/FooterButtons';
import { TextField } from '@/components/ui/TextField';
import { foldText, normalizeLine } from '@/domain/text';
import { useActions, useDictionary } from '@/hooks/use-app-store';
import type { OverlayProps } from '@/hooks/use-overlay';
import { useSingleFlight } from '@/hooks/use-single-flight';

export function DeleteAllDataDialog({ onClose }: OverlayProps): ReactElement {
  const { common, settings } = useDictionary();
  const { deleteAllData, showToast } = useActions();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = foldText(normalizeLine(typedText)) === foldText(settings.confirmationWord);

  const confirmDeletion = useSingleFlight(async () => {
    const isDeleted = await deleteAllData();
    if (!isDeleted) return;
    onClose();
    showToast({ message: (strings) => strings.settings.allDataDeleted });
  });

  return (
    <Dialog
      title={settings.deleteAllTitle}
      onDismiss={onClose}
      footer={
        <FooterButtons
          secondary={{ label: common.cancel, onPress: onClose }}
          primary={{
            label: common.delete,
            icon: 'delete-outline',
            variant: 'destructive',
            disabled: !isConfirmed,
            onPress: confirmDeletion,
          }}
        />
      }
    >
      <AppText color="secondaryText">{settings.deleteAllMessage}</AppText>
      {/* Autocorrect stays on, because turning it off can disable kanji conversion on Android. */}
      <TextField
        label={settings.confirmationLabel(settings.confirmationWord)}
        text={typedText}
        onChangeText={setTypedText}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="done"
      />
    </Dialog>
  );
}
