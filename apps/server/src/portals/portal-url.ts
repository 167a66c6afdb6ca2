/** Appends path segments to a portal's base URL. A segment stays text, whatever characters it has. */
export function buildPortalUrl(baseUrl: string, segments: string[]): URL {
  const url = new URL(baseUrl);
  url.pathname = [url.pathname.replace(/\/$/, ''), ...segments.map(encodeURIComponent)].join('/');
  return url;
}
