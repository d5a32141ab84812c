import { useEffect, useState } from 'react';

const LONG_TEXT_LENGTH = 5_000;
const LONG_TEXT_DEBOUNCE_MS = 400;

/**
 * Follows `text`. Parsing thousands of lines takes longer than a keystroke, so edits to a long text are debounced. The
 * paste that makes it long is not.
 */
export function usePreviewText(text: string): string {
  const [previewText, setPreviewText] = useState(text);
  const delayMs = previewText.length > LONG_TEXT_LENGTH ? LONG_TEXT_DEBOUNCE_MS : 0;

  useEffect(() => {
    const timeoutId = setTimeout(() => setPreviewText(text), delayMs);
    return () => clearTimeout(timeoutId);
  }, [text, delayMs]);

  return previewText;
}
