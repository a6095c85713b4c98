import { z } from 'zod';
import { create } from 'zustand';
import type {
  Auth,
  AuthFailure,
  AuthResult,
  AuthUser,
  Credentials,
} from '../services/auth/auth';
import type { Services } from '../services/services';
import { storedValue } from './storage/stored-records';

const accountSchema = z.object({
  /** Kept here as well as by Firebase, so that start-up need not ask it. */
  user: z.object({ uid: z.string(), email: z.string() }).nullable(),
  /** The last session was ended from elsewhere, by a new password or the account's deletion. */
  hasExpired: z.boolean(),
  /** The account that this phone's members belong to. It outlasts signing out. */
  link: z
    .object({
      uid: z.string(),
      syncedIds: z.array(z.string()),
      syncedAt: z.iso.datetime().nullable(),
    })
    .nullable(),
});
type Account = z.infer<typeof accountSchema>;

export type AccountServices = Pick<Services, 'auth' | 'functions'>;

const NO_ACCOUNT: Account = { user: null, hasExpired: false, link: null };

const storedAccount = storedValue('account', accountSchema);

export const useAccountStore = create(() => NO_ACCOUNT);

export async function loadAccount(): Promise<void> {
  useAccountStore.setState((await storedAccount.read()) ?? NO_ACCOUNT);
}

export async function changeAccount(change: Partial<Account>): Promise<void> {
  useAccountStore.setState(change);
  await storedAccount.write(useAccountStore.getState());
}

export async function signIn(auth: Auth, credentials: Credentials) {
  return keepSession(await auth.signIn(credentials));
}

export async function createAccount(auth: Auth, credentials: Credentials) {
  return keepSession(await auth.createAccount(credentials));
}

async function keepSession(
  result: AuthResult<AuthUser>,
): Promise<AuthFailure | null> {
  if (!result.ok) return result.failure;
  await changeAccount({ user: result.value, hasExpired: false });
  return null;
}

/** Keeps this phone's data. From the moment it is called, no sync in flight writes anything. */
export async function signOut(auth: Auth): Promise<void> {
  await changeAccount({ user: null, hasExpired: false });
  await auth.signOut();
}

export async function expireSession(auth: Auth): Promise<void> {
  if (!useAccountStore.getState().user) return;
  await changeAccount({ user: null, hasExpired: true });
  await auth.signOut();
}

/** Deletes the account and its copy of the household. This phone keeps its own. */
export async function deleteAccount(
  { auth, functions }: AccountServices,
  credentials: Credentials,
): Promise<AuthFailure | null> {
  // The server wants a recent sign-in.
  const user = await auth.signIn(credentials);
  if (!user.ok) return user.failure;
  const token = await auth.idToken(user.value.uid);
  if (!token.ok) return token.failure;

  const { outcome } = await functions.call('deleteAccount', {
    body: {},
    idToken: token.value,
    replySchema: z.null(),
  });
  if (outcome !== 'answered') {
    // Only the reply may have been lost.
    const again = await auth.signIn(credentials);
    if (again.ok || again.failure !== 'wrongCredentials') return 'unreachable';
  }
  await signOut(auth);
  return null;
}
