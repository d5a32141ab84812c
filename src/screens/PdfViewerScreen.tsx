import type { ReactElement } from 'react';

import { PdfReader } from '@/components/attachments/PdfReader';
import { useViewedAttachment } from '@/components/attachments/use-viewed-attachment';
import type { RootScreenProps } from '@/navigation/routes';

export function PdfViewerScreen({ route }: RootScreenProps<'PdfViewer'>): ReactElement | null {
  const attachment = useViewedAttachment(route.params.attachmentId);
  return attachment ? <PdfReader attachment={attachment} /> : null;
}
