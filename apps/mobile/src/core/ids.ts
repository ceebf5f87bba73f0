import { nanoid } from '@reduxjs/toolkit';

/** Unique, but not secret: Hermes has no secure source of randomness. */
export const newId = (): string => nanoid();
