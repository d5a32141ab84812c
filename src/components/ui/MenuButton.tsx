import { type ReactElement, useRef } from 'react';
import type { View } from 'react-native';

import { useOpenOverlay } from '@/hooks/use-overlay';

import { IconButton } from './IconButton';
import { Menu } from './Menu';
import type { MenuItem } from './MenuRow';

interface MenuButtonProps {
  label: string;
  /** The heading of the menu when it is a bottom sheet. */
  title: string;
  /** Called on press, so a list row does not build its menu while rendering. */
  createItems: () => MenuItem[];
  testID?: string;
}

export function MenuButton({ label, title, createItems, testID }: MenuButtonProps): ReactElement {
  const openOverlay = useOpenOverlay();
  const anchorRef = useRef<View>(null);
  return (
    <IconButton
      ref={anchorRef}
      icon="more-horiz"
      label={label}
      testID={testID}
      onPress={() => openOverlay(Menu, { title, items: createItems(), anchorRef })}
    />
  );
}
