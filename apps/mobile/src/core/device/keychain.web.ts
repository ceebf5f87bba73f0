import { storage } from './storage';

const key = 'session';

export const readSecret = (): Promise<string | null> => storage.getItem(key);

export const writeSecret = (secret: string): Promise<void> =>
  storage.setItem(key, secret);

export const clearSecret = (): Promise<void> => storage.removeItem(key);
