import type { ReactElement } from 'react';

import { LiveText } from './LiveText';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <LiveText role="alert" variant="strongCaption" color="danger">
      {message}
    </LiveText>
  );
}
