import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

/** Fails the Android prebuild only: without the file, the app would build but never get a push token. */
export default function withRequiredGoogleServices(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    if (modConfig.android?.googleServicesFile === undefined) {
      throw new Error(
        'GOOGLE_SERVICES_FILE must be set in an Android release build. See docs/phone-builds.md.',
      );
    }
    return modConfig;
  });
}
