import { defaultServerUrl } from '../../config/server';
import { storage } from '../device/storage';

const storageKey = 'development-server';
let chosenUrl: string | null = null;

export const serverUrl = (): string =>
  (chosenUrl ?? defaultServerUrl).replace(/\/$/, '');

/** The full address of a path on the server, such as a photo's. */
export const serverUrlOf = (path: string): string => serverUrl() + path;

export async function chooseDevelopmentServer(url: string): Promise<void> {
  chosenUrl = url;
  await storage.setItem(storageKey, url);
}

export async function restoreDevelopmentServer(): Promise<void> {
  chosenUrl = __DEV__ ? await storage.getItem(storageKey) : null;
}
