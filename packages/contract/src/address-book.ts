import { z } from 'zod';
import { maxLength } from './limits';
import { placedStopSchema } from './places';
import { idSchema, userText } from './values';

export const newSavedPlaceSchema = placedStopSchema.extend({
  name: userText(maxLength.name).min(1),
});
export type NewSavedPlace = z.infer<typeof newSavedPlaceSchema>;

export const savedPlaceSchema = newSavedPlaceSchema.extend({ id: idSchema });
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const recentPlaceSchema = placedStopSchema.extend({ id: idSchema });

export const addressBookSchema = z.object({
  saved: z.array(savedPlaceSchema),
  /** Newest first. */
  recent: z.array(recentPlaceSchema),
});
export type AddressBook = z.infer<typeof addressBookSchema>;
