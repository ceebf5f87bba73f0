import { sessionSchema } from '@cargo-ride/contract';
import { z } from 'zod';
import { clearSecret, readSecret, writeSecret } from '../device/keychain';
import { storage } from '../device/storage';

const credentialsSchema = sessionSchema.omit({ user: true }).extend({
  /** Names a renewal that was sent but not yet answered. */
  retryKey: z.string().optional(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const secretName = 'session';

// iOS keeps the keychain when an app is removed. The format's version is kept
// in ordinary storage, which goes with the app, so a new install is signed out.
const versionKey = 'credentials-version';
const version = '1';

export async function loadCredentials(): Promise<Credentials | null> {
  const isOurs = (await storage.getItem(versionKey)) === version;
  const secret = isOurs ? await readSecret(secretName) : null;
  return secret === null ? null : credentialsSchema.parse(JSON.parse(secret));
}

export async function saveCredentials(credentials: Credentials): Promise<void> {
  await Promise.all([
    writeSecret(secretName, JSON.stringify(credentials)),
    storage.setItem(versionKey, version),
  ]);
}

export async function eraseCredentials(): Promise<void> {
  await Promise.all([clearSecret(secretName), storage.removeItem(versionKey)]);
}
