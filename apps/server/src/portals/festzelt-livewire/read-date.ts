import type { LivewireSession } from '../livewire-update.ts';
import type { PortalRead, ReadContext } from '../portal-adapter.ts';
import type { PortalClient } from '../portal-client.ts';
import { PortalError } from '../portal-error.ts';
import { parseDateStep, parseShiftStep } from './parse-steps.ts';

interface DateRequest {
  client: PortalClient;
  session: LivewireSession;
  date: string;
}

/** Reads the shifts of one date and their areas, all in `session`. Resolves with null when it has expired. */
export async function readDate(
  { client, session, date }: DateRequest,
  context: ReadContext,
): Promise<PortalRead | null> {
  const dateResponse = await client.sendLivewireUpdate(
    { session, snapshot: session.initialSnapshot, field: 'date', value: date },
    context,
  );
  if (!dateResponse) return null;
  const { snapshot, shifts, skippedRows } = parseDateStep(dateResponse.body, date);

  const read: PortalRead = { offers: [], skippedRows };
  const shiftErrors: PortalError[] = [];
  for (const shift of shifts) {
    const shiftResponse = await client.sendLivewireUpdate(
      { session, snapshot, field: 'booking_list_id', value: shift.value },
      context,
    );
    if (!shiftResponse) return null;

    try {
      const shiftRead = parseShiftStep(shiftResponse.body, date, shift);
      read.offers.push(...shiftRead.offers);
      read.skippedRows.push(...shiftRead.skippedRows);
    } catch (error) {
      if (!(error instanceof PortalError)) throw error;
      // One shift in an unknown shape must not hide the other shifts of its date.
      shiftErrors.push(error);
      read.skippedRows.push({ entryId: date, shiftId: shift.value, reason: error.message });
    }
  }

  const [firstError] = shiftErrors;
  if (firstError && shiftErrors.length === shifts.length) throw firstError;
  return read;
}
