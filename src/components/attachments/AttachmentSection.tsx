import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getTaskAttachments } from '@/domain/records';
import { useAppState, useDictionary, useServices } from '@/hooks/use-app-store';
import { SPACING } from '@/theme/metrics';

import { AttachmentGrid } from './AttachmentGrid';
import { ImportProgressRow } from './ImportProgressRow';
import { useAttachmentImport } from './use-attachment-import';

export function AttachmentSection({ taskId }: { taskId: string }): ReactElement {
  const strings = useDictionary().attachments;
  const { openSystemSettings } = useServices();
  const attachments = useAppState((state) => getTaskAttachments(state.records, taskId));
  const { progress, isAccessLimited, startImport } = useAttachmentImport(taskId);

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="strongBody" style={styles.heading}>
          {strings.heading}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {strings.count(attachments.length)}
        </AppText>
      </View>
      {attachments.length === 0 ? (
        <AppText variant="caption" color="secondaryText">
          {strings.emptyHint}
        </AppText>
      ) : (
        <AttachmentGrid attachments={attachments} />
      )}
      {isAccessLimited && (
        <Notice message={strings.accessLimited}>
          <Button label={strings.openSettings} variant="translucent" onPress={() => openSystemSettings()} />
        </Notice>
      )}
      {progress ? (
        <ImportProgressRow progress={progress} />
      ) : (
        <View style={styles.buttons}>
          <Button label={strings.addImage} icon="add-photo-alternate" onPress={() => startImport('image')} />
          <Button label={strings.addPdf} icon="note-add" onPress={() => startImport('pdf')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
