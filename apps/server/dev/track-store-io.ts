import type { WatcherStore } from '../src/watcher/watcher-store.ts';
import type { SimulatedClock } from './simulated-clock.ts';

/** Makes the simulated clock wait for each of the store's queries. */
export function trackStoreIo(store: WatcherStore, { trackIo }: SimulatedClock): WatcherStore {
  return {
    loadTentStates: trackIo(store.loadTentStates),
    loadAlertDemand: trackIo(store.loadAlertDemand),
    saveTentState: trackIo(store.saveTentState),
    saveRead: trackIo(store.saveRead),
    deleteOldListings: trackIo(store.deleteOldListings),
  };
}
