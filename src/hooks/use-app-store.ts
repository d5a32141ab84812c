import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Dictionary } from '@/i18n/dictionaries';
import type { Services } from '@/services/services';
import type { Actions, AppStore } from '@/store/create-app-store';
import type { AppState } from '@/store/state';

import { useRequiredContext } from './use-required-context';

export const AppStoreContext = createContext<AppStore | null>(null);
/** Passes on the store's dictionary, which nearly every component reads, with one subscription instead of hundreds. */
export const DictionaryContext = createContext<Dictionary | null>(null);

/** For reading the state in an event handler without subscribing to it. */
export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}

/** `select` must return a primitive or an object that the state already holds. */
export function useAppState<Value>(select: (state: AppState) => Value): Value {
  return useStore(useAppStore().store, select);
}

export function useActions(): Actions {
  return useAppStore().actions;
}

export function useServices(): Services {
  return useAppStore().services;
}

export function useDictionary(): Dictionary {
  return useRequiredContext(DictionaryContext, 'DictionaryContext');
}
