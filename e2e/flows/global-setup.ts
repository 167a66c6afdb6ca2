import { startPreviewServer } from '../support/preview-server.ts';
import { API_PORT } from './fixtures.ts';

/** Builds and serves the app's preview once. Playwright calls the returned function after the last test. */
export default async function servePreview() {
  const preview = await startPreviewServer({ EXPO_PUBLIC_DEV_API_PORT: String(API_PORT) });
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
