import { storage } from './storage';

export const readSecret = (name: string): Promise<string | null> =>
  storage.getItem(name);

export const writeSecret = (name: string, secret: string): Promise<void> =>
  storage.setItem(name, secret);

export const clearSecret = (name: string): Promise<void> =>
  storage.removeItem(name);
