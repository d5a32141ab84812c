import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LiveText } from '@/components/ui/LiveText';
import type { Attachment } from '@/domain/schemas';
import { useDictionary, useServices } from '@/hooks/use-app-store';
import { useTheme } from '@/hooks/use-theme';
import type { PdfFailure } from '@/services/pdf-viewer';
import { SPACING } from '@/theme/metrics';

import { useAttachmentUri } from './use-attachment-uri';
import { ViewerFailure } from './ViewerFailure';
import { ViewerFrame } from './ViewerFrame';

export function PdfReader({ attachment }: { attachment: Attachment }): ReactElement {
  const strings = useDictionary().attachments;
  const { colors } = useTheme();
  const { PdfViewer } = useServices();
  const uri = useAttachmentUri(attachment.localUri);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [pageNumber, setPageNumber] = useState(1);
  const [pdfFailure, setPdfFailure] = useState<PdfFailure | null>(null);

  const failure = uri === null ? 'missing' : pdfFailure;
  if (failure) {
    return (
      <ViewerFrame attachment={attachment}>
        <ViewerFailure attachment={attachment} failure={failure} />
      </ViewerFrame>
    );
  }

  const pageIndicator = pageCount !== null && (
    <LiveText variant="tab" style={styles.pagePosition}>
      {strings.pagePosition(pageNumber, pageCount)}
    </LiveText>
  );
  return (
    <ViewerFrame attachment={attachment} indicator={pageIndicator} backgroundColor={colors.fillPressed}>
      {typeof uri === 'string' && (
        <PdfViewer
          uri={uri}
          backgroundColor={colors.fillPressed}
          onLoad={setPageCount}
          onPageChange={setPageNumber}
          onFailure={setPdfFailure}
        />
      )}
      {pageCount === null && (
        <View role="status" style={styles.loading}>
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <AppText color="secondaryText">{strings.loading}</AppText>
        </View>
      )}
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  pagePosition: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  loading: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
