import type { FirebaseOptions } from 'firebase/app';
import pTimeout from 'p-timeout';
import type { Auth, AuthResult, Credentials } from './auth';
import { failureOf } from './auth-failure';
import type * as Sdk from './firebase-sdk';

/** Firebase's own timeout is up to a minute. */
const TIMEOUT_MS = 15_000;

interface Firebase {
  sdk: typeof Sdk;
  auth: Sdk.Auth;
}

/** `configure` runs once, when Firebase is first needed and before it makes any request. */
export function createFirebaseAuth(
  options: FirebaseOptions,
  configure?: (firebase: Firebase) => void,
): Auth {
  let firebase: Firebase | undefined;
  let latestStart: object | undefined;

  async function open(): Promise<Firebase> {
    const sdk = await import('./firebase-sdk');
    if (!firebase) {
      const auth = sdk.initializeAuth(sdk.initializeApp(options), {
        persistence: sdk.persistence,
      });
      firebase = { sdk, auth };
      configure?.(firebase);
    }
    return firebase;
  }

  async function attempt<Value>(
    call: (firebase: Firebase) => Promise<Value>,
  ): Promise<AuthResult<Value>> {
    try {
      const pending = call(await open());
      const value = await pTimeout(pending, { milliseconds: TIMEOUT_MS });
      return { ok: true, value };
    } catch (error) {
      return { ok: false, failure: failureOf(error) };
    }
  }

  async function startSession(
    method: 'signInWithEmailAndPassword' | 'createUserWithEmailAndPassword',
    { email, password }: Credentials,
  ) {
    const start = { hasFailed: false };
    latestStart = start;
    const result = await attempt(async ({ sdk, auth }) => {
      const wasSignedOut = auth.currentUser === null;
      const { user } = await sdk[method](auth, email, password);
      // Firebase cannot cancel a sign-in, so one that was reported as failed is undone.
      if (wasSignedOut && start.hasFailed && start === latestStart) {
        await auth.signOut();
      }
      return { uid: user.uid, email: user.email ?? email };
    });
    start.hasFailed = !result.ok;
    return result;
  }

  return {
    signIn: (credentials) =>
      startSession('signInWithEmailAndPassword', credentials),
    createAccount: (credentials) =>
      startSession('createUserWithEmailAndPassword', credentials),

    sendPasswordReset: (email) =>
      attempt(({ sdk, auth }) =>
        sdk.sendPasswordResetEmail(auth, email).catch((error: unknown) => {
          if (failureOf(error) !== 'wrongCredentials') throw error;
        }),
      ),

    async signOut() {
      await attempt(({ auth }) => auth.signOut());
    },

    async idToken(uid) {
      const result = await attempt(async ({ auth }) => {
        await auth.authStateReady();
        const user = auth.currentUser;
        return user?.uid === uid ? user.getIdToken() : null;
      });
      if (!result.ok) return result;
      return result.value === null
        ? { ok: false, failure: 'signedOut' }
        : { ok: true, value: result.value };
    },

    onSignedOut(listener) {
      let isListening = true;
      const subscribed = open().then(
        ({ auth }) =>
          auth.onAuthStateChanged((user) => {
            if (isListening && !user) listener();
          }),
        // A sync meets the same failure, and shows it.
        () => undefined,
      );
      return () => {
        isListening = false;
        void subscribed.then((unsubscribe) => unsubscribe?.());
      };
    },
  };
}
