import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from './src/root';
import { createFirebaseAuth } from './src/services/auth/firebase-auth';
import { createFunctionsClient } from './src/services/functions-client';
import { deviceNetwork } from './src/services/network';
import { parseReleaseSettings } from './src/services/release-settings';
import type { Services } from './src/services/services';
import { mlKitTextReader } from './src/services/text-reader';

// Expo fills in each variable only where it is spelled out in full.
const settings = parseReleaseSettings({
  EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});

const services: Services = {
  auth: createFirebaseAuth(settings.firebase),
  functions: createFunctionsClient(settings.functionsUrl),
  network: deviceNetwork,
  textReader: mlKitTextReader,
  billing: null,
  mediaStore: null,
};

registerRootComponent(() => <Root services={services} />);
