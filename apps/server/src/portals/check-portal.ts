import type { IndexEntry, PortalAdapter, PortalRead, ReadContext } from './portal-adapter.ts';
import { PortalError, type PortalFailure } from './portal-error.ts';

export interface PortalCheck extends PortalRead {
  /** `ok`, or the failure of the last failed read. */
  status: 'ok' | PortalFailure;
  failures: string[];
}

interface PortalCheckOptions {
  adapter: PortalAdapter;
  context: ReadContext;
  onDetailsRead: (entry: IndexEntry, entryNumber: number, entryCount: number) => void;
}

/** Reads the index and each entry's details once. Stops when the portal refuses a request. */
export async function checkPortal({
  adapter,
  context,
  onDetailsRead,
}: PortalCheckOptions): Promise<PortalCheck> {
  const check: PortalCheck = { status: 'ok', failures: [], offers: [], skippedRows: [] };

  async function collectRead<Read extends PortalRead>(
    name: string,
    pendingRead: Promise<Read>,
  ): Promise<Read | null> {
    try {
      const read = await pendingRead;
      check.offers.push(...read.offers);
      check.skippedRows.push(...read.skippedRows);
      return read;
    } catch (error) {
      if (!(error instanceof PortalError)) throw error;
      check.status = error.failure;
      check.failures.push(`${name}: ${error.message}`);
      return null;
    }
  }

  const entries = (await collectRead('index', adapter.readIndex(context)))?.entries ?? [];
  for (const [index, entry] of entries.entries()) {
    onDetailsRead(entry, index + 1, entries.length);
    await collectRead(`entry ${entry.id}`, entry.readDetails(context));
    if (check.status === 'blocked' || check.status === 'rate-limited') break;
  }
  return check;
}
