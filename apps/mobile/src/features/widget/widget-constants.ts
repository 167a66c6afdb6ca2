// app.config.ts imports this file and passes the values on to the native projects.

export const URL_SCHEME = 'festivaltables';
export const BOARD_URL = `${URL_SCHEME}:///`;

export const WIDGET_CACHE_KEY = 'widgetCache';
export const ANDROID_WIDGET_NAMES = { small: 'SmallWidget', medium: 'MediumWidget' };

/** Android finds a widget font by its file name, which is also the font's name in the app. */
export const WIDGET_FONTS = {
  regular: 'Barlow_400Regular',
  strong: 'BarlowSemiCondensed_600SemiBold',
  count: 'BarlowSemiCondensed_700Bold',
};

export function getAppGroup(bundleId: string): string {
  return `group.${bundleId}`;
}
