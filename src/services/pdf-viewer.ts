export type PdfFailure = 'locked' | 'damaged';

/** The view fills its parent and scrolls through the pages vertically. */
export interface PdfViewerProps {
  /** A result of `FileStore.resolveUri`. */
  uri: string;
  backgroundColor: string;
  onLoad: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number) => void;
  onFailure: (failure: PdfFailure) => void;
}
