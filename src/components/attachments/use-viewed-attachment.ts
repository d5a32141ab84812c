import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Attachment } from '@/domain/schemas';
import { useAppState } from '@/hooks/use-app-store';

/** Returns the attachment that a viewer screen shows, and closes that screen once the attachment is removed. */
export function useViewedAttachment(attachmentId: string): Attachment | undefined {
  const navigation = useNavigation();
  const attachment = useAppState((state) => state.records.attachments.get(attachmentId));

  useEffect(() => {
    if (!attachment) navigation.goBack();
  }, [attachment, navigation]);

  return attachment;
}
