import { distance } from '@turf/distance';
import { z } from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

const decimalText = z
  .string()
  .trim()
  .regex(/^-?\d{1,3}(\.\d{1,20})?(e-\d{1,3})?$/, 'Expected a decimal number')
  .transform(Number);

export const pointQuerySchema = z.object({
  lat: decimalText.pipe(pointSchema.shape.lat),
  lng: decimalText.pipe(pointSchema.shape.lng),
});

/** A position hint written `"lat,lng"`. An empty one is no hint. */
export const nearSchema = z
  .string()
  .transform(text => {
    const [lat = '', ...rest] = text.split(',');
    return text === '' ? undefined : { lat, lng: rest.join() };
  })
  .pipe(pointQuerySchema.optional())
  .optional();

export const formatNear = ({ lat, lng }: Point): string =>
  `${lat.toFixed(5)},${lng.toFixed(5)}`;

export const metresBetween = (from: Point, to: Point): number =>
  distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
