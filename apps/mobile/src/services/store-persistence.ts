import type { Store } from 'tinybase/store';

export type StoreName = 'user-data' | 'feed-cache';

interface StorePersister {
  /** Fills the store with its saved content, if there is any. Rejects when that cannot be read. */
  load: () => Promise<void>;
  /** Replaces the saved content atomically. Rejects when it cannot be written. */
  save: () => Promise<void>;
}

export interface StorePersistence {
  createPersister: (name: StoreName, store: Store) => Promise<StorePersister>;
}
