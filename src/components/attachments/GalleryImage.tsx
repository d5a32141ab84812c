import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';

import type { Attachment } from '@/domain/schemas';

import { useAttachmentUri } from './use-attachment-uri';

const ANDROID_10_API_LEVEL = 29;

interface GalleryImageProps {
  image: Attachment;
  containerSize: Size<number>;
  isCurrent: boolean;
  onError: () => void;
}

/** Before Android 10, expo-image does not limit a bitmap to the size that the system can draw. */
function canDrawFullResolution(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= ANDROID_10_API_LEVEL;
}

export function GalleryImage({ image, containerSize, isCurrent, onError }: GalleryImageProps): ReactElement {
  const uri = useAttachmentUri(image.localUri);
  // The gallery limits panning to the bounds of this view, so they match the visible image when its size is known.
  const size = image.width && image.height ? fitContainer(image.width / image.height, containerSize) : containerSize;
  return (
    <Image
      source={uri}
      accessible={isCurrent}
      accessibilityLabel={image.fileName}
      contentFit="contain"
      cachePolicy="memory"
      // Only the current image can be zoomed, and a full-resolution bitmap can take 190 MB.
      allowDownscaling={!isCurrent || !canDrawFullResolution()}
      onError={onError}
      style={size}
    />
  );
}
