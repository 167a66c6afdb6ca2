import { SECOND_MS } from '@festival-tables/domain';

import type { FestivalTent } from '../configuration/festival.ts';
import type { ListingRow, TentStateRow } from '../database/tables/listings.ts';
import type { PortalRead } from '../portals/portal-adapter.ts';
import type { PortalError } from '../portals/portal-error.ts';
import { resolveOffers } from './resolve-offers.ts';
import { createTentHealth, getTentStatus, isOutageStatus, type TentHealth } from './tent-health.ts';
import type { WatcherContext } from './watcher-context.ts';

/** Holds one tent's health and pause, and writes the outcome of each read to the store, logs and metrics. */
export class TentRecorder {
  readonly tent: FestivalTent;
  readonly #context: WatcherContext;
  #health: TentHealth;
  #lastSuccessfulReadAt: Date | null;
  #pausedUntil: Date | null;

  constructor(tent: FestivalTent, storedState: TentStateRow | undefined, context: WatcherContext) {
    this.tent = tent;
    this.#context = context;
    const storedStatus = storedState?.status ?? 'pending';
    this.#health = createTentHealth(storedStatus === 'disabled' ? 'pending' : storedStatus);
    this.#lastSuccessfulReadAt = storedState?.lastSuccessfulReadAt ?? null;
    this.#pausedUntil = storedState?.pausedUntil ?? null;
    this.#updateMetric();
  }

  get health(): TentHealth {
    return this.#health;
  }

  get pausedUntilMs(): number {
    return this.#pausedUntil?.getTime() ?? 0;
  }

  /** Returns the tent's open listings after the read. */
  async recordSuccess(
    health: TentHealth,
    read: PortalRead,
    coversEntry: (entryId: string) => boolean,
  ): Promise<ListingRow[]> {
    const { festival, store, clock, logger, metrics } = this.#context;
    const readAt = new Date(clock.now());
    const resolvedRead = resolveOffers(read, this.tent, festival);
    const [firstSkippedRow] = resolvedRead.skippedRows;
    if (firstSkippedRow) {
      const skippedRowCount = resolvedRead.skippedRows.length;
      logger.warn({ tentId: this.tent.id, skippedRowCount, firstSkippedRow }, 'Skipped portal rows');
      metrics.skippedPortalRows.inc({ tent: this.tent.id }, skippedRowCount);
    }

    this.#health = health;
    if (getTentStatus(health) === 'ok') this.#lastSuccessfulReadAt = readAt;
    const openListings = await store.saveRead(this.tent, this.#getState(), {
      ...resolvedRead,
      coversEntry,
      readAt,
    });
    this.#updateMetric();
    return openListings;
  }

  async recordFailure(health: TentHealth, error: PortalError): Promise<void> {
    const { store, logger, errorReporter } = this.#context;
    const tentId = this.tent.id;
    const status = getTentStatus(health);
    logger.warn({ tentId, status, failure: error.failure, reason: error.message }, 'Portal read failed');
    if (isOutageStatus(status) && !isOutageStatus(getTentStatus(this.#health))) {
      errorReporter.reportError(new Error(`Tent "${tentId}" is ${status}`, { cause: error }), {
        tentId,
        status,
      });
    }

    this.#health = health;
    await store.saveTentState(this.#getState());
  }

  async pauseUntil(timeMs: number): Promise<void> {
    this.#pausedUntil = new Date(Math.max(timeMs, this.pausedUntilMs));
    await this.#context.store.saveTentState(this.#getState());
  }

  #getState(): TentStateRow {
    return {
      tentId: this.tent.id,
      status: getTentStatus(this.#health),
      lastSuccessfulReadAt: this.#lastSuccessfulReadAt,
      pausedUntil: this.#pausedUntil,
    };
  }

  #updateMetric(): void {
    const timestampSeconds = (this.#lastSuccessfulReadAt?.getTime() ?? 0) / SECOND_MS;
    this.#context.metrics.tentLastSuccessfulRead.set({ tent: this.tent.id }, timestampSeconds);
  }
}
