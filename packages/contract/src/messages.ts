import { z } from 'zod';
import { nearSchema } from './geometry';
import { maxLength } from './limits';
import { placedStopSchema } from './places';
import { stopRoleSchema } from './refusals';
import { noticeSchema, verdictSchema } from './search';

export const messageSchema = z.object({
  text: z.string().max(maxLength.message),
  near: nearSchema,
});

export const parsedStopSchema = placedStopSchema.extend({
  role: stopRoleSchema.optional(),
  ...verdictSchema.shape,
  /**
   * Why the message, rather than the map, leaves the stop in doubt.
   * `other_address`: one of `others` may be the stop instead.
   * `unclear`: the writer is unsure of it, takes it back or may not mean it as a stop, or a part went unread.
   */
  doubt: z.enum(['other_address', 'unclear']).optional(),
});
export type ParsedStop = z.infer<typeof parsedStopSchema>;

/** An address that the message names, and that was not taken as a stop. */
export const otherAddressSchema = parsedStopSchema.extend({
  /** The first four account for it. The last three leave a stop in doubt. */
  why: z.enum([
    'refused',
    'former',
    'corrected',
    'not_a_stop',
    'extra_stop',
    'alternative',
    'unexplained',
  ]),
});
export type OtherAddress = z.infer<typeof otherAddressSchema>;

export const parsedMessageSchema = z.object({
  stops: z.array(parsedStopSchema),
  others: z.array(otherAddressSchema),
  notice: noticeSchema,
});
export type ParsedMessage = z.infer<typeof parsedMessageSchema>;
