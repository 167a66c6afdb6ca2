import { dateSchema } from '@festival-tables/domain';
import type { CheerioAPI } from 'cheerio/slim';
import { z } from 'zod';

import { LIVEWIRE_FORM_NAME, type LivewireSession } from '../livewire-update.ts';
import { parseRows } from '../parse-content.ts';
import type { SkippedRow } from '../portal-adapter.ts';
import { PortalError } from '../portal-error.ts';
import { findUnknownControl, readSelectOptions } from './form-fields.ts';
import { loadHtml } from './load-html.ts';

const DEFAULT_UPDATE_PATH = '/livewire/update';

/** The token is sent back in a header. */
const CSRF_TOKEN_PATTERN = /^[!-~]{1,200}$/;

export interface FormPage extends Omit<LivewireSession, 'cookieJar'> {
  kind: 'form';
  dates: string[];
  skippedRows: SkippedRow[];
}

interface PageWithoutForm {
  kind: 'other';
  /** Where a landing page links to its form. */
  formLink: URL | null;
}

export function parsePage(html: string, pageUrl: URL): FormPage | PageWithoutForm {
  if (/\/login\/?$/.test(pageUrl.pathname)) {
    throw new PortalError('unrecognized', `The portal redirects to its login page ${pageUrl.href}`);
  }

  const $ = loadHtml(html);
  const initialSnapshot = listAttributeValues($, '[wire\\:snapshot]', 'wire:snapshot').find((snapshot) =>
    snapshot.includes(LIVEWIRE_FORM_NAME),
  );
  if (initialSnapshot === undefined) return { kind: 'other', formLink: findFormLink($, pageUrl) };

  // A page that was cut off before its date select would otherwise read as sold out.
  if (!/<\/html>/i.test(html)) throw new PortalError('unrecognized', `${pageUrl.href} is incomplete`);

  const csrfToken = $('meta[name="csrf-token"]').attr('content') ?? '';
  if (!CSRF_TOKEN_PATTERN.test(csrfToken)) {
    throw new PortalError('unrecognized', `${pageUrl.href} has no usable csrf-token`);
  }

  const updateUrl = findUpdateUrl($, pageUrl);
  return { kind: 'form', formUrl: pageUrl, updateUrl, csrfToken, initialSnapshot, ...readDates($) };
}

function readDates($: CheerioAPI): Pick<FormPage, 'dates' | 'skippedRows'> {
  const options = readSelectOptions($, 'date');
  const unknownControlId = options ? null : findUnknownControl($, 'date', []);
  if (unknownControlId !== null) {
    throw new PortalError('unrecognized', `The form has no date select but a control "${unknownControlId}"`);
  }

  // Portals with nothing on offer commonly render no select at all.
  const { rows, skippedRows } = parseRows(options ?? [], {
    source: 'date select',
    schema: z.object({ value: dateSchema }),
    getIds: () => ({}),
  });
  return { dates: [...new Set(rows.map(({ value }) => value))], skippedRows };
}

function findUpdateUrl($: CheerioAPI, pageUrl: URL): URL {
  const [updateUrl] = listSameOriginUrls(listAttributeValues($, 'script', 'data-update-uri'), pageUrl);
  return updateUrl ?? new URL(DEFAULT_UPDATE_PATH, pageUrl);
}

function findFormLink($: CheerioAPI, pageUrl: URL): URL | null {
  const links = listSameOriginUrls(listAttributeValues($, 'a', 'href'), pageUrl);
  return links.find(({ pathname }) => /reserv/i.test(pathname) && pathname !== pageUrl.pathname) ?? null;
}

function listAttributeValues($: CheerioAPI, selector: string, attribute: string): string[] {
  return $(selector)
    .toArray()
    .flatMap((element) => $(element).attr(attribute) ?? []);
}

function listSameOriginUrls(references: string[], pageUrl: URL): URL[] {
  return references
    .filter((reference) => reference !== '')
    .flatMap((reference) => URL.parse(reference, pageUrl.href) ?? [])
    .filter(({ origin }) => origin === pageUrl.origin);
}
