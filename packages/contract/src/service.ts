import { z } from 'zod';
import { pointSchema } from './geometry';
import { methodTypeSchema, newPaymentMethodSchema } from './payments';
import { countrySchema, idSchema } from './values';

const demoSchema = z.object({
  signInCode: z.string(),
  /** Addresses to try. Empty unless the map is the bundled sample. */
  sampleAddresses: z.array(z.string()),
  /** What the stand-in processor takes. */
  standInMethods: z.array(
    newPaymentMethodSchema.extend({ label: z.string(), declines: z.boolean() }),
  ),
});

export const servedCitySchema = z.object({
  id: idSchema,
  name: z.string(),
  centre: pointSchema,
  /** Left out where no loaded region covers the centre. */
  country: countrySchema.optional(),
  cashAllowed: z.boolean(),
});
export type ServedCity = z.infer<typeof servedCitySchema>;

/** What this server offers. */
export const serviceSchema = z.object({
  cities: z.array(servedCitySchema),
  /** The city that holds `near`. */
  cityIdHere: idSchema.nullable(),
  /** Empty without a payment processor. */
  methodTypes: z.array(methodTypeSchema),
  attribution: z.string(),
  demo: demoSchema.nullable(),
});
export type Service = z.infer<typeof serviceSchema>;
