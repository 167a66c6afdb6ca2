import type { ScreenReader } from '../../src/services/screen-reader';

export function createFakeScreenReader({ isEnabled } = { isEnabled: false }): ScreenReader {
  return { isEnabled: () => Promise.resolve(isEnabled), subscribe: () => () => undefined };
}
