import { createFirebaseAuth } from '@meercart/mobile/src/services/auth/firebase-auth';
import { authUrl, PROJECT_ID } from '../addresses';
import { devHost } from './dev-host';

export const emulatorAuth = createFirebaseAuth(
  { apiKey: 'emulator', projectId: PROJECT_ID },
  ({ sdk, auth }) =>
    sdk.connectAuthEmulator(auth, authUrl(devHost), { disableWarnings: true }),
);
