import { readAppSettings } from './src/app-settings';
import { createNativeServices } from './src/create-native-services';
import { registerApp } from './src/register-app';

registerApp(createNativeServices(readAppSettings()));
