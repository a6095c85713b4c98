export interface AuthUser {
  uid: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

export type AuthFailure =
  | 'unreachable'
  | 'wrongCredentials'
  | 'invalidEmail'
  | 'emailTaken'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'disabled'
  | 'signedOut'
  | 'refused';

export type AuthResult<Value = void> =
  { ok: true; value: Value } | { ok: false; failure: AuthFailure };

/** Optional sign-in. No call rejects, and none waits long. */
export interface Auth {
  signIn(credentials: Credentials): Promise<AuthResult<AuthUser>>;
  createAccount(credentials: Credentials): Promise<AuthResult<AuthUser>>;
  /** Succeeds for an unknown address too, so that it reveals nobody's account. */
  sendPasswordReset(email: string): Promise<AuthResult>;
  signOut(): Promise<void>;
  /** Fails with `signedOut` unless the session is that user's. */
  idToken(uid: string): Promise<AuthResult<string>>;
  /** Returns a function that stops listening. */
  onSignedOut(listener: () => void): () => void;
}
