import { LOOPBACK, PORTS, PROJECT_ID } from '../addresses';

/** Keeps Expo, the Firebase CLI and Google's libraries from calling their makers. */
export const OFFLINE_TOOLS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Skips the download of the DevTools shell and the announcement on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

/** Points firebase-admin and the rules' test library at the emulators. */
export function adminEnvironment(host = LOOPBACK) {
  return {
    ...OFFLINE_TOOLS,
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
  };
}
