import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { LiveApp } from './live/live-app';
import { ScenarioApp } from './scenario-app';

registerRootComponent(process.env.EXPO_PUBLIC_DEV_MODE === 'scenarios' ? ScenarioApp : LiveApp);
