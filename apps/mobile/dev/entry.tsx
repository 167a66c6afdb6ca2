import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';

import { registerApp } from '../src/register-app';
import { createLiveServices } from './live/create-live-services';
import { PushBanners } from './live/push-banners';
import { ScenarioApp } from './scenario-app';

// moti wraps React Native's SafeAreaView on import. The app does not use it.
LogBox.ignoreLogs(['SafeAreaView has been deprecated']);

if (process.env.EXPO_PUBLIC_DEV_MODE === 'scenarios') {
  // The picker has no services until a scenario is chosen.
  registerRootComponent(ScenarioApp);
} else {
  const services = createLiveServices();
  registerApp(services, <PushBanners notifications={services.notifications} />);
}
