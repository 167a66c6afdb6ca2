import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createNativeServices } from '../../src/create-native-services';
import type { Services } from '../../src/services/services';
import { createDevNotifications, type DevNotifications } from './dev-notifications';
import { createPreviewServices } from './preview-services';

const DEFAULT_API_PORT = '3000';

interface LiveServices extends Services {
  notifications: DevNotifications;
}

/** The services of the app on the dev server that `npm run dev` starts. */
export function createLiveServices(): LiveServices {
  const apiUrl = `http://${getExpoHostname()}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT}`;
  const services = Platform.OS === 'web' ? createPreviewServices(apiUrl) : createNativeServices({ apiUrl });
  return { ...services, notifications: createDevNotifications(apiUrl, services) };
}

/** The dev server runs on the machine that serves the bundle. */
function getExpoHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  const hostUri = Constants.expoConfig?.hostUri;
  if (hostUri === undefined) throw new Error('expoConfig.hostUri is unset; open the app from `npm run dev`');
  return new URL(`http://${hostUri}`).hostname;
}
