import { z } from 'zod';
import { nearSchema, pointSchema } from './geometry';
import { maxLength } from './limits';
import { phoneSchema } from './phone';
import { stopRoleSchema } from './refusals';
import { countrySchema, idSchema, userText } from './values';

const addressPart = userText(maxLength.address);

export const placeSchema = pointSchema.extend({
  /** Street and number, or a name, in the language typed. No unit or town. */
  label: addressPart.min(1),
  precision: z.enum([
    'house',
    'interpolated',
    'street',
    'place',
    'area',
    'pin',
  ]),
  /** `street` and `town` are the data's main names, whatever was typed. */
  street: addressPart.optional(),
  town: addressPart.optional(),
  houseNumber: addressPart.optional(),
  /** Staircase and flat: "B 7", "A", "12". */
  unit: userText(maxLength.unit).optional(),
  postcode: addressPart.optional(),
  district: addressPart.optional(),
  country: countrySchema.optional(),
  /** What a named place or area is: "supermarket", "town", "postcode". */
  kind: addressPart.optional(),
  /** For `interpolated`: the two known numbers it was placed between. */
  between: z.tuple([addressPart, addressPart]).optional(),
  /** For `street`, when the typed number is missing: the house that gave the point. */
  nearestNumber: addressPart.optional(),
  /** For `area`: the street and number typed, which the map lacks there. */
  typedAddress: addressPart.optional(),
});
export type Place = z.infer<typeof placeSchema>;
export type Precision = Place['precision'];

/** A place as a row of search results. */
export const suggestionSchema = placeSchema.extend({
  /** Unique in its list, and the same from one keystroke to the next. */
  key: z.string(),
  /** The [start, end) spans of `label` that the query matched. */
  matched: z.array(z.tuple([z.int(), z.int()])),
  /** From `near`. */
  distanceM: z.int().optional(),
  /** A floor or door code that was typed with the address. */
  note: z.string().optional(),
  /** Typed words or a postcode that do not fit it, and may name a place that the map lacks. */
  ignored: z.string().optional(),
  /** The text fits another door in the list just as well. */
  tied: z.boolean().optional(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

const driverDetails = {
  note: userText(maxLength.note).optional(),
  contactPhone: phoneSchema.optional(),
};

/** A place with what the driver needs there. */
export const placedStopSchema = z.object({
  place: placeSchema,
  ...driverDetails,
});
export type PlacedStop = z.infer<typeof placedStopSchema>;

/** One end of a quote or an order. */
export const stopSchema = pointSchema.extend({
  address: addressPart.min(1),
  street: addressPart.optional(),
  unit: userText(maxLength.unit).optional(),
  ...driverDetails,
});
export type Stop = z.infer<typeof stopSchema>;

export const placeQuerySchema = z.object({
  q: z.string().max(maxLength.query).default(''),
  near: nearSchema,
});

/** `short_link`: the text has a map link without coordinates, which is never fetched. */
const noticeSchema = z.enum(['short_link']).optional();

export const searchResultSchema = z.object({
  places: z.array(suggestionSchema),
  notice: noticeSchema,
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const messageSchema = z.object({
  text: z.string().max(maxLength.message),
  near: nearSchema,
});

export const parsedStopSchema = placedStopSchema.extend({
  role: stopRoleSchema.optional(),
  /** The words fit another door just as well. */
  tied: z.boolean().optional(),
  ignored: suggestionSchema.shape.ignored,
});
export type ParsedStop = z.infer<typeof parsedStopSchema>;

export const parsedMessageSchema = z.object({
  stops: z.array(parsedStopSchema),
  notice: noticeSchema,
});
export type ParsedMessage = z.infer<typeof parsedMessageSchema>;

export const newSavedPlaceSchema = placedStopSchema.extend({
  name: userText(maxLength.name).min(1),
});
export type NewSavedPlace = z.infer<typeof newSavedPlaceSchema>;

export const savedPlaceSchema = newSavedPlaceSchema.extend({ id: idSchema });
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const recentPlaceSchema = placedStopSchema.extend({ id: idSchema });
export type RecentPlace = z.infer<typeof recentPlaceSchema>;

export const addressBookSchema = z.object({
  saved: z.array(savedPlaceSchema),
  /** Newest first. */
  recent: z.array(recentPlaceSchema),
});
export type AddressBook = z.infer<typeof addressBookSchema>;
