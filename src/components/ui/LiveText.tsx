import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText, type AppTextProps } from './AppText';

/** Text that a screen reader speaks when it appears or changes. `aria-live` would have no effect on iOS. */
export function LiveText(props: AppTextProps & { children: string }): ReactElement {
  useAnnouncement(props.children);
  return <AppText {...props} />;
}
