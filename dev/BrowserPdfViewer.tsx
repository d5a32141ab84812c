import { type CSSProperties, type ReactElement, type UIEvent, useEffect, useEffectEvent, useRef } from 'react';
// A static import, because the development server cannot serve a lazy bundle from outside dev/.
import { getDocument, type PDFDocumentProxy } from 'unpdf/pdfjs';

import type { PdfViewerProps } from '@/services/pdf-viewer';
import { SPACING } from '@/theme/metrics';

const MAX_PAGE_WIDTH = 900;

async function openDocument(uri: string): Promise<PDFDocumentProxy> {
  const response = await fetch(uri);
  return getDocument({ data: await response.arrayBuffer(), useSystemFonts: true }).promise;
}

async function renderPage(pdf: PDFDocumentProxy, pageNumber: number): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({
    scale: (MAX_PAGE_WIDTH * devicePixelRatio) / page.getViewport({ scale: 1 }).width,
  });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  Object.assign(canvas.style, { width: '100%', maxWidth: `${MAX_PAGE_WIDTH}px`, flexShrink: 0 });
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

/** Draws each page on a canvas with PDF.js. Unlike the device's reader, it has no pinch zoom. */
export function BrowserPdfViewer({
  uri,
  backgroundColor,
  onLoad,
  onPageChange,
  onFailure,
}: PdfViewerProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const reportLoad = useEffectEvent(onLoad);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    let isActive = true;
    async function showPages(): Promise<void> {
      const pdf = await openDocument(uri);
      for (let pageNumber = 1; pageNumber <= pdf.numPages && isActive; pageNumber += 1) {
        const canvas = await renderPage(pdf, pageNumber);
        container.current?.append(canvas);
        if (pageNumber === 1) reportLoad(pdf.numPages);
      }
      await pdf.loadingTask.destroy();
    }

    showPages().catch((error: Error) => reportFailure(error.name === 'PasswordException' ? 'locked' : 'damaged'));
    return () => {
      isActive = false;
    };
  }, [uri]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, scrollHeight, clientHeight, childElementCount } = currentTarget;
    const scrolledRatio = scrollTop / (scrollHeight - clientHeight);
    onPageChange(1 + Math.round(scrolledRatio * (childElementCount - 1)));
  }

  return <div ref={container} tabIndex={0} onScroll={handleScroll} style={{ ...CONTAINER_STYLE, backgroundColor }} />;
}

const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  alignItems: 'center',
  gap: SPACING.md,
  padding: SPACING.md,
  overflowY: 'auto',
};
