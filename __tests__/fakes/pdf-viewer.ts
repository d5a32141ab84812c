import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createElement, useEffect } from 'react';

/** Reads the file at `uri` and reports what a PDF reader would. It imports no React Native, so store tests can load it. */
export function FakePdfViewer({ uri, onLoad, onPageChange, onFailure }) {
  useEffect(() => {
    const content = readFileSync(fileURLToPath(uri), 'latin1');
    if (!content.includes('%%EOF')) onFailure('damaged');
    else if (content.includes('/Encrypt')) onFailure('locked');
    else onLoad(content.match(/\/Type\s*\/Page\b/g).length);
  }, [uri, onLoad, onFailure]);

  return createElement('View', { testID: 'pdf-view', onPageChange });
}
