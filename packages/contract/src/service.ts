import { z } from 'zod';
import { pointSchema } from './geometry';
import { methodTypeSchema } from './payments';
import { countrySchema, idSchema, instantSchema } from './values';

const demoSchema = z.object({
  signInCode: z.string(),
  /** Addresses to try. Empty unless the map is the bundled sample. */
  sampleAddresses: z.array(z.string()),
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

const vatRateSchema = z.object({ since: instantSchema, percent: z.number() });
export type VatRate = z.infer<typeof vatRateSchema>;

/** Who runs the service, and sells its trips. */
export const operatorSchema = z.object({
  name: z.string(),
  businessId: z.string(),
  address: z.string().nullable(),
  supportPhone: z.string(),
  privacyUrl: z.string(),
  /** Oldest first. The first also covers every trip before it. */
  vatRates: z.array(vatRateSchema).min(1),
});
export type Operator = z.infer<typeof operatorSchema>;

/** The VAT inside a price, rounded half up, at the rate of the moment that its trip ended. */
export function vatWithin(
  price: number,
  { vatRates }: Pick<Operator, 'vatRates'>,
  endedAt: string,
): { percent: number; amount: number } {
  const inForce = vatRates.filter(({ since }) => since <= endedAt).at(-1);
  const percent = (inForce ?? vatRates[0])?.percent ?? 0;
  const basisPoints = Math.round(percent * 100);
  const amount = Math.round((price * basisPoints) / (10_000 + basisPoints));
  return { percent, amount };
}

/** What this server offers. */
export const serviceSchema = z.object({
  cities: z.array(servedCitySchema),
  /** The city that holds `near`. */
  cityIdHere: idSchema.nullable(),
  /** Empty without a payment processor. */
  methodTypes: z.array(methodTypeSchema),
  attribution: z.string(),
  /** Left out until `cargo-ride operator set` is run. */
  operator: operatorSchema.optional(),
  demo: demoSchema.nullable(),
});
export type Service = z.infer<typeof serviceSchema>;
