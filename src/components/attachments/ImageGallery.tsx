import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { getTaskAttachments } from '@/domain/records';
import type { Attachment } from '@/domain/schemas';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { GalleryImage } from './GalleryImage';
import { useAttachmentUri } from './use-attachment-uri';
import { ViewerFailure } from './ViewerFailure';
import { ViewerFrame } from './ViewerFrame';

/** It is also the scale that a double tap zooms to. */
const MAX_SCALE = 4;
/** The current image and its two neighbors. */
const MOUNTED_IMAGE_COUNT = 3;

interface PagerProps {
  index: number;
  count: number;
  onSelect: (index: number) => void;
}

/** Pages without a swipe: for screen readers, and while a failure covers the gallery. */
function Pager({ index, count, onSelect }: PagerProps): ReactElement {
  const strings = useDictionary().attachments;
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={strings.previousImage}
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <LiveText variant="tab">{strings.imagePosition(index + 1, count)}</LiveText>
      <IconButton
        icon="chevron-right"
        label={strings.nextImage}
        disabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </>
  );
}

interface ImageGalleryProps {
  currentImage: Attachment;
  onChangeImage: (attachmentId: string) => void;
}

/** Zooms `currentImage` and pages through the images of its task. */
export function ImageGallery({ currentImage, onChangeImage }: ImageGalleryProps): ReactElement {
  const styles = useStyles();
  const gallery = useRef<GalleryRefType>(null);
  const attachments = useAppState((state) => getTaskAttachments(state.records, currentImage.taskId));
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const [damagedIds, setDamagedIds] = useState<readonly string[]>([]);
  const isMissing = useAttachmentUri(currentImage.localUri) === null;

  const images = attachments.filter((attachment) => attachment.kind === 'image');
  const hasFailure = isMissing || damagedIds.includes(currentImage.id);
  const currentIndex = images.indexOf(currentImage);
  const pager = images.length > 1 && (
    <Pager index={currentIndex} count={images.length} onSelect={(index) => gallery.current?.setIndex(index)} />
  );

  function handleIndexChange(index: number): void {
    const image = images[index];
    if (image) onChangeImage(image.id);
  }

  return (
    <ViewerFrame attachment={currentImage} indicator={pager}>
      <View
        // Gallery's gesture view has the maximum zIndex, so this view must remain to contain it.
        collapsable={false}
        aria-hidden={hasFailure}
        onLayout={({ nativeEvent: { layout } }) => setContainerSize({ width: layout.width, height: layout.height })}
        style={styles.gallery}
      >
        <Gallery
          // Gallery keeps its first onIndexChange, so it is remounted if an import adds images.
          key={images.length}
          ref={gallery}
          data={images}
          keyExtractor={(image) => image.id}
          initialIndex={currentIndex}
          windowSize={MOUNTED_IMAGE_COUNT}
          maxScale={MAX_SCALE}
          gap={SPACING.lg}
          tapOnEdgeToItem={false}
          onIndexChange={handleIndexChange}
          renderItem={(image) => (
            <GalleryImage
              image={image}
              containerSize={containerSize}
              isCurrent={image === currentImage}
              onError={() => setDamagedIds((ids) => (ids.includes(image.id) ? ids : [...ids, image.id]))}
            />
          )}
        />
      </View>
      {hasFailure && (
        <View style={styles.failure}>
          <ViewerFailure attachment={currentImage} failure={isMissing ? 'missing' : 'damaged'} />
        </View>
      )}
    </ViewerFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  gallery: { flex: 1 },
  // The padding keeps the Remove button clear of the pager.
  failure: {
    ...StyleSheet.absoluteFill,
    paddingBottom: TOUCH_TARGET_SIZE + SPACING.xxxl,
    backgroundColor: colors.canvas,
  },
}));
