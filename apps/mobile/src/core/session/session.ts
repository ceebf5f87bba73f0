import { observable, useObservable } from '../observable';
import {
  eraseCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';

/** One sign-in. It stays the same object while its tokens are renewed. */
export interface ActiveSession {
  credentials: Credentials;
  renewal?: Promise<void>;
}

const active = observable<ActiveSession | null>(null);

export const activeSession = active.get;

export const useIsSignedIn = (): boolean => useObservable(active) !== null;

/** Also fires when the app starts signed out, in case a sign-out was cut short. */
export const onSignedOut = (listener: () => void): (() => void) =>
  active.subscribe(session => {
    if (!session) listener();
  });

export async function restoreSession(): Promise<void> {
  // The system can invalidate a keychain entry. Signing in again mends that.
  const credentials = await loadCredentials().catch(() => null);
  active.set(credentials && { credentials });
}

export async function beginSession(credentials: Credentials): Promise<void> {
  await saveCredentials(credentials);
  active.set({ credentials });
}

export async function endSession(): Promise<void> {
  active.set(null);
  await eraseCredentials();
}
