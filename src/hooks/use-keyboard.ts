import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from './use-window-layout';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

/** The bottom safe-area inset, or 0 while the keyboard covers that area. */
export function useBottomSafeInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : bottom;
}

/** On a phone in landscape the keyboard leaves room only for the focused field and its buttons, not for a header. */
export function useIsShortWithKeyboard(): boolean {
  const { isShort } = useWindowLayout();
  return useIsKeyboardVisible() && isShort;
}
