/** Where a fake keeps its state: `localStorage` in the preview, so that it survives a reload. */
export interface SyncStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}
