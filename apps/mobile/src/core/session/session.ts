import type { Dispatch } from '@reduxjs/toolkit';
import { clearNotifications } from '../device/notifications';
import { queryClient } from '../query/query-client';
import { signedOut, type Farewell } from '../storage/stored-slice';
import {
  eraseCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from './credentials';
import { sessionSlice } from './session.slice';

/** One sign-in. It stays the same object while its tokens are renewed. */
export interface ActiveSession {
  credentials: Credentials;
  renewal?: Promise<void>;
  /** What it means if the server now ends it. */
  farewell?: Farewell;
}

let active: ActiveSession | null = null;
let dispatch: Dispatch | undefined;

export const activeSession = (): ActiveSession | null => active;

export function reportSessionTo(storeDispatch: Dispatch): void {
  dispatch = storeDispatch;
}

function activate(credentials: Credentials): void {
  active = { credentials };
  dispatch?.(sessionSlice.actions.signedIn());
}

function forgetUser(farewell?: Farewell): void {
  active = null;
  dispatch?.(signedOut(farewell));
  queryClient.clear();
  void clearNotifications();
}

export async function restoreSession(): Promise<void> {
  // The system can invalidate a keychain entry. Signing in again mends that.
  const credentials = await loadCredentials().catch(() => null);
  if (credentials) activate(credentials);
  // A sign-out may have been cut short.
  else forgetUser();
}

export async function beginSession(credentials: Credentials): Promise<void> {
  await saveCredentials(credentials);
  activate(credentials);
}

export async function endSession(farewell?: Farewell): Promise<void> {
  forgetUser(farewell);
  await eraseCredentials();
}
