import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import type { Attachment } from '@/domain/schemas';
import { useDictionary } from '@/hooks/use-app-store';
import type { PdfFailure } from '@/services/pdf-viewer';

import { useConfirmRemoval } from './use-confirm-removal';

type Failure = PdfFailure | 'missing';

const FAILURE_ICONS: Record<Failure, IconName> = {
  missing: 'search-off',
  locked: 'lock-outline',
  damaged: 'broken-image',
};

export function ViewerFailure({ attachment, failure }: { attachment: Attachment; failure: Failure }): ReactElement {
  const strings = useDictionary().attachments;
  const confirmRemoval = useConfirmRemoval(attachment);
  const insets = useSafeAreaInsets();
  return (
    <EmptyState
      subject="file"
      bottomInset={insets.bottom}
      icon={FAILURE_ICONS[failure]}
      title={strings.failureTitles[failure]}
      message={strings.failureMessages[failure]}
    >
      <Button label={strings.remove} icon="delete-outline" variant="destructive" onPress={confirmRemoval} />
    </EmptyState>
  );
}
