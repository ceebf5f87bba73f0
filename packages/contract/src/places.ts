import { z } from 'zod';
import { pointSchema } from './geometry';
import { maxLength } from './limits';
import { phoneSchema } from './phone';
import { countrySchema, userText } from './values';

const addressPart = userText(maxLength.address);

/** A way into a building. */
export const entranceSchema = z.object({
  kind: z.enum(['staircase', 'main', 'service', 'dock']),
  /** What is written over the door: "B". */
  ref: userText(maxLength.unit).optional(),
  /** The flats behind it: "1-12". */
  flats: userText(maxLength.unit).optional(),
});
export type Entrance = z.infer<typeof entranceSchema>;

export const placedEntranceSchema = pointSchema.extend(entranceSchema.shape);
export type PlacedEntrance = z.infer<typeof placedEntranceSchema>;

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
  /** Set where it is not the `town`, as for a village. */
  municipality: addressPart.optional(),
  country: countrySchema.optional(),
  /** What a named place or area is: "supermarket", "town", "postcode". */
  kind: addressPart.optional(),
  /** For `interpolated`: the two known numbers it was placed between. */
  between: z.tuple([addressPart, addressPart]).optional(),
  /** For `street`, when the typed number is missing: the house that gave the point. */
  nearestNumber: addressPart.optional(),
  /** For `area`: the street and number typed, which the map lacks there. */
  typedAddress: addressPart.optional(),
  /** Set when the point is on this door of the building. */
  entrance: entranceSchema.optional(),
});
export type Place = z.infer<typeof placeSchema>;
export type Precision = Place['precision'];

const driverDetails = {
  note: userText(maxLength.note).optional(),
  contactName: userText(maxLength.name).optional(),
  contactPhone: phoneSchema.optional(),
};

/** A place with what the driver needs there. */
export const placedStopSchema = z.object({
  place: placeSchema,
  ...driverDetails,
});
export type PlacedStop = z.infer<typeof placedStopSchema>;

/** One end of a quote or an order: its place, as much of it as the caller knows, and the details. */
export const stopSchema = z.object({
  ...placeSchema.partial().shape,
  ...pointSchema.shape,
  /** The whole address as it is shown, without the unit. */
  address: addressPart.min(1),
  ...driverDetails,
});
export type Stop = z.infer<typeof stopSchema>;

/** The point is the map's guess, which nobody has moved to the door. */
export const isApproximate = ({
  precision,
}: Pick<Stop, 'precision'>): boolean =>
  precision === 'interpolated' ||
  precision === 'street' ||
  precision === 'area';
