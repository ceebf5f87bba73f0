import { storage } from './storage';

export const readSecret = storage.getItem;
export const writeSecret = storage.setItem;
export const clearSecret = storage.removeItem;
