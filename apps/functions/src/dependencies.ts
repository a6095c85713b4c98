import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { HttpsOptions } from 'firebase-functions/https';
import type { LookupSettings } from './modules/lookup/lookup';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
}

/** What an entry point hands to `createFunctions`. */
export interface Dependencies extends FirebaseServices {
  /** Called for each request, because a secret cannot be read while deploying. */
  lookupSettings: () => LookupSettings;
  /** The secrets that `lookupSettings` reads. */
  lookupSecrets?: HttpsOptions['secrets'];
  /** How many installations may cast their first roadmap vote from one address in a day. */
  dailyVotersPerAddress: number;
}

/** Connects to the project, or the emulators, that the environment names. */
export function connectToFirebase(): FirebaseServices {
  const app = initializeApp();
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
