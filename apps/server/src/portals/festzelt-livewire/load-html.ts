// The slim build parses with htmlparser2. The default, parse5, takes seconds on deeply nested elements.
import { type CheerioAPI, load } from 'cheerio/slim';

import { PortalError } from '../portal-error.ts';

// Parsing time grows with tags times depth, and reading an element's text recurses. The process also serves
// the API, so both are bounded, far above what a page of 80 KB needs.
const MAX_TAG_COUNT = 10_000;
const MAX_DEPTH = 100;

export function loadHtml(html: string): CheerioAPI {
  if (html.split('<', MAX_TAG_COUNT + 1).length > MAX_TAG_COUNT) {
    throw new PortalError('unrecognized', `HTML exceeds ${MAX_TAG_COUNT} tags`);
  }

  const $ = load(html);
  let level = $.root().children();
  for (let depth = 1; level.length > 0; depth++) {
    if (depth > MAX_DEPTH) throw new PortalError('unrecognized', `HTML exceeds a depth of ${MAX_DEPTH}`);
    level = level.children();
  }
  return $;
}
