import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Attachment } from '@/domain/schemas';
import { useDictionary, useServices } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { DURATION, RADIUS, SPACING } from '@/theme/metrics';

import { useAttachmentUri } from './use-attachment-uri';
import { useConfirmRemoval } from './use-confirm-removal';

export const PREFERRED_TILE_WIDTH = 88;
const PREFERRED_THUMBNAIL_HEIGHT = 76;
const THUMBNAIL_ICON_SIZE = 30;

function Thumbnail({ attachment }: { attachment: Attachment }): ReactElement {
  const styles = useStyles();
  const uri = useAttachmentUri(attachment.localUri);
  const [isDamaged, setIsDamaged] = useState(false);

  if (uri === null || isDamaged) {
    return (
      <View style={styles.thumbnail}>
        <Icon name="broken-image" size={THUMBNAIL_ICON_SIZE} color="mutedText" />
      </View>
    );
  }
  if (attachment.kind === 'pdf') {
    return (
      <View style={[styles.thumbnail, styles.pdfThumbnail]}>
        <Icon name="picture-as-pdf" size={THUMBNAIL_ICON_SIZE} color="danger" />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Image
        source={uri}
        // The default policy would write a second copy to the disk cache, which outlives the attachment.
        cachePolicy="memory"
        enforceEarlyResizing
        transition={DURATION.fast}
        onError={() => setIsDamaged(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function AttachmentTile({ attachment }: { attachment: Attachment }): ReactElement {
  const strings = useDictionary().attachments;
  const styles = useStyles();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const confirmRemoval = useConfirmRemoval(attachment);

  function openViewer(): void {
    Keyboard.dismiss();
    navigation.navigate(attachment.kind === 'image' ? 'ImageViewer' : 'PdfViewer', { attachmentId: attachment.id });
  }

  function handleLongPress(): void {
    haptics.play('light');
    confirmRemoval();
  }

  return (
    <Touchable
      aria-label={strings.tileLabel[attachment.kind](attachment.fileName)}
      accessibilityActions={[{ name: 'remove', label: strings.remove }]}
      onAccessibilityAction={confirmRemoval}
      onPress={openViewer}
      onLongPress={handleLongPress}
      style={styles.tile}
    >
      <Thumbnail attachment={attachment} />
      <AppText variant="caption" color="secondaryText" isScaleLimited numberOfLines={1} ellipsizeMode="middle">
        {attachment.fileName}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { gap: SPACING.xs },
  thumbnail: {
    aspectRatio: PREFERRED_TILE_WIDTH / PREFERRED_THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.fill,
  },
  pdfThumbnail: { backgroundColor: colors.dangerTint },
}));
