import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '@/services/pdf-viewer';

/** iOS refits the page after a rotation only if a scale prop differs from its default, which is 3 for this one. */
const MAX_SCALE = 4;
/** The library's errors have no code. Both platforms send this text, unlocalized. */
const LOCKED_MESSAGE = 'Password required';

/** Android reloads the document whenever a native prop changes, so the current page is never passed back. */
export function NativePdfViewer({
  uri,
  backgroundColor,
  onLoad,
  onPageChange,
  onFailure,
}: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      maxScale={MAX_SCALE}
      // The default indicator is a download percentage.
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={(error) => onFailure(error.message.includes(LOCKED_MESSAGE) ? 'locked' : 'damaged')}
      style={[styles.pdf, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
