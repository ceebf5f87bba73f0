import { endpoints } from '@cargo-ride/contract';
import { focusManager } from '@tanstack/react-query';
import { exchange } from '../api/transport';
import { clearSecret, readSecret, writeSecret } from '../device/keychain';
import { onOnlineChange } from '../network';
import { activeSession, endSession } from './session';

const retryMs = 30_000;

let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** The refresh tokens of sign-ins that the server still takes to be alive. */
const readUnsent = async (): Promise<string[]> =>
  (await readSecret('sign-outs'))?.split(' ') ?? [];

const keepUnsent = (tokens: string[]): Promise<void> =>
  tokens.length > 0
    ? writeSecret('sign-outs', tokens.join(' '))
    : clearSecret('sign-outs');

async function sendSignOuts(): Promise<void> {
  clearTimeout(retryTimer);
  try {
    for (const refreshToken of await readUnsent()) {
      await exchange(endpoints.revokeSession, { body: { refreshToken } });
      const unsent = await readUnsent();
      await keepUnsent(unsent.filter(token => token !== refreshToken));
    }
  } catch {
    retryTimer = setTimeout(sendSignOuts, retryMs);
  }
}

/** Tells the server now, and whenever the network or the user returns. */
export function keepSendingSignOuts(): () => void {
  const stops = [
    onOnlineChange(online => online && sendSignOuts()),
    focusManager.subscribe(focused => focused && sendSignOuts()),
    () => clearTimeout(retryTimer),
  ];
  void sendSignOuts();
  return () => stops.forEach(stop => stop());
}

/** The phone forgets the user at once, and the server when it can be told. */
export async function signOut(): Promise<void> {
  const token = activeSession()?.credentials.refreshToken;
  try {
    if (token) await keepUnsent([...(await readUnsent()), token]);
  } finally {
    await endSession();
  }
  await sendSignOuts();
}
