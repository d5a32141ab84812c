import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { sumAttachmentBytes } from '@/domain/records';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { formatFileSize } from '@/i18n/file-sizes';
import { ICON_SIZE } from '@/theme/metrics';

import { DeleteAllDataDialog } from './DeleteAllDataDialog';
import { rowStyles } from './row-styles';
import { SettingsCard } from './SettingsCard';

export function StorageCard(): ReactElement {
  const strings = useDictionary();
  const openOverlay = useOpenOverlay();
  const attachments = useAppState((state) => state.records.attachments);
  return (
    <SettingsCard icon="storage" title={strings.settings.storage}>
      <View accessible style={rowStyles.row}>
        <View style={rowStyles.label}>
          <AppText>{strings.settings.attachments}</AppText>
          <AppText variant="caption" color="secondaryText">
            {strings.settings.fileCount(attachments.size)}
          </AppText>
        </View>
        <AppText variant="cardTitle">{formatFileSize(sumAttachmentBytes(attachments.values()))}</AppText>
      </View>
      <Touchable
        aria-label={strings.settings.deleteAllData}
        onPress={() => openOverlay(DeleteAllDataDialog, {})}
        style={rowStyles.row}
      >
        <AppText variant="strongBody" color="danger" style={rowStyles.label}>
          {strings.settings.deleteAllData}
        </AppText>
        <Icon name="delete-outline" size={ICON_SIZE.lg} color="danger" />
      </Touchable>
    </SettingsCard>
  );
}
