const BYTES_PER_KILOBYTE = 1024;
const UNITS = ['KB', 'MB', 'GB'];
const SIZE_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Returns "0 KB", "12.5 KB" or "1.2 GB" in both languages. Units are multiples of 1,024, like the attachment limit. */
export function formatFileSize(byteCount: number): string {
  // A file of a few bytes must not read as no file.
  let size = byteCount === 0 ? 0 : Math.max(byteCount / BYTES_PER_KILOBYTE, 0.1);
  let unitIndex = 0;
  while (Math.round(size) >= BYTES_PER_KILOBYTE && unitIndex < UNITS.length - 1) {
    size /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  return `${SIZE_FORMAT.format(size)} ${UNITS[unitIndex]}`;
}
