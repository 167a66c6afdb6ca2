import type { CookieJar } from 'tough-cookie';

export const LIVEWIRE_FORM_NAME = 'createBookingStepOneForm';

/** Starts the path of every form field, which is also the `id` of its select. */
export const LIVEWIRE_FIELD_PREFIX = `data.${LIVEWIRE_FORM_NAME}.`;

/** What one GET of the form provides. A POST is accepted only when all of it comes from the same GET. */
export interface LivewireSession {
  formUrl: URL;
  updateUrl: URL;
  csrfToken: string;
  initialSnapshot: string;
  cookieJar: CookieJar;
}

export interface LivewireUpdate {
  session: LivewireSession;
  /** Carries a checksum, so it is sent exactly as it was received. */
  snapshot: string;
  /** Setting any other field, or calling a method, probably places a hold on a table. */
  field: 'date' | 'booking_list_id';
  value: string;
}

export function serializeLivewireUpdate({ session, snapshot, field, value }: LivewireUpdate): {
  headers: Record<string, string>;
  body: string;
} {
  return {
    headers: {
      'content-type': 'application/json',
      'x-livewire': 'true',
      'x-csrf-token': session.csrfToken,
      referer: session.formUrl.href,
    },
    body: JSON.stringify({
      _token: session.csrfToken,
      components: [{ snapshot, updates: { [LIVEWIRE_FIELD_PREFIX + field]: value }, calls: [] }],
    }),
  };
}
