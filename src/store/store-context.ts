import type { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';
import type { PageTables } from '@/storage/commit';

import type { AppState } from './state';

/** What every action file shares. */
export interface StoreContext {
  services: Services;
  store: StoreApi<AppState>;
  /** Held by every operation that reads or writes storage, so that they run one at a time. */
  storageLock: Mutex;
  /** Replaced by a load and by "Delete all data". */
  pageTables: PageTables;
}
