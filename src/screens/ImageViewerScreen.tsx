import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';

import { ImageGallery } from '@/components/attachments/ImageGallery';
import { useViewedAttachment } from '@/components/attachments/use-viewed-attachment';
import { ThemeContext } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/routes';
import { DARK_THEME } from '@/theme/themes';

/** Always dark, so that the tinted canvas does not alter how a photo's colors appear. */
export function ImageViewerScreen({ route }: RootScreenProps<'ImageViewer'>): ReactElement {
  const [attachmentId, setAttachmentId] = useState(route.params.attachmentId);
  const image = useViewedAttachment(attachmentId);
  return (
    <ThemeContext value={DARK_THEME}>
      <StatusBar style="light" />
      {image && <ImageGallery currentImage={image} onChangeImage={setAttachmentId} />}
    </ThemeContext>
  );
}
