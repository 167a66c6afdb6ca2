import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';

import { LiveApp } from './live/live-app';
import { ScenarioApp } from './scenario-app';

// moti wraps React Native's SafeAreaView on import. The app does not use it.
LogBox.ignoreLogs(['SafeAreaView has been deprecated']);

registerRootComponent(process.env.EXPO_PUBLIC_DEV_MODE === 'scenarios' ? ScenarioApp : LiveApp);
