import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { AppState } from '@/store/state';

import { useAppStore } from './use-app-store';

/** Like `useAppState`, but does not render while another screen covers this one. It catches up on focus. */
export function useFocusedAppState<Value>(select: (state: AppState) => Value): Value {
  const { store } = useAppStore();
  const navigation = useNavigation();

  function subscribe(onChange: () => void): () => void {
    const unsubscribeFromFocus = navigation.addListener('focus', onChange);
    const unsubscribeFromStore = store.subscribe(() => {
      if (navigation.isFocused()) onChange();
    });
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromStore();
    };
  }

  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
