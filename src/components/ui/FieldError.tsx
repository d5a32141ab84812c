import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="strongCaption" color="danger">
      {message}
    </AppText>
  );
}
