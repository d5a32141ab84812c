import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-app-store';

/** Returns the absolute URI of a stored file: undefined while it is being resolved, null if the file is missing. */
export function useAttachmentUri(localUri: string): string | null | undefined {
  const { fileStore } = useServices();
  const [urisByLocalUri, setUrisByLocalUri] = useState<Record<string, string | null>>({});

  useEffect(() => {
    void fileStore.resolveUri(localUri).then((uri) => setUrisByLocalUri((uris) => ({ ...uris, [localUri]: uri })));
  }, [fileStore, localUri]);

  return urisByLocalUri[localUri];
}
