/** The part of AsyncStorage 3 that the app uses. `setMany` is one transaction. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  clear(): Promise<void>;
}
