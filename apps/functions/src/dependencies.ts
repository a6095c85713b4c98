import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
}

/** What an entry point hands to `createFunctions`. */
export type Dependencies = FirebaseServices;

/** Connects to the project, or the emulators, that the environment names. */
export function connectToFirebase(): FirebaseServices {
  const app = initializeApp();
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
