import { type FestivalTent, listLimiterGroups } from '../configuration/festival.ts';
import type { PortalAdapter } from '../portals/portal-adapter.ts';
import { TentReader } from './tent-reader.ts';
import { TentRecorder } from './tent-recorder.ts';
import type { WatcherContext } from './watcher-context.ts';

/** Returns null for a tent that cannot be read with this configuration. */
export type CreateAdapter = (tent: FestivalTent) => PortalAdapter | null;

export interface ReaderGroup {
  minIntervalMs: number;
  readers: TentReader[];
}

/** Creates a reader for each active tent from its stored state, and marks the tents without one `disabled`. */
export async function createReaderGroups(
  createAdapter: CreateAdapter,
  context: WatcherContext,
): Promise<ReaderGroup[]> {
  const storedStates = await context.store.loadTentStates();
  const groups: ReaderGroup[] = [];

  for (const { minIntervalMs, tents } of listLimiterGroups(context.festival)) {
    const limiterRecorders: TentRecorder[] = [];
    const readers: TentReader[] = [];
    for (const tent of tents) {
      const storedState = storedStates.find(({ tentId }) => tentId === tent.id);
      const adapter = createAdapter(tent);
      if (adapter) {
        const recorder = new TentRecorder(tent, storedState, context);
        limiterRecorders.push(recorder);
        readers.push(new TentReader({ adapter, recorder, limiterRecorders, context }));
      } else {
        await context.store.saveTentState({
          tentId: tent.id,
          status: 'disabled',
          lastSuccessfulReadAt: null,
          pausedUntil: null,
        });
      }
    }
    if (readers.length > 0) groups.push({ minIntervalMs, readers });
  }
  return groups;
}
