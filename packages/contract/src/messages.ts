import { z } from 'zod';
import { nearSchema } from './geometry';
import { maxLength } from './limits';
import { placedStopSchema } from './places';
import { stopRoleSchema } from './refusals';
import { noticeSchema, suggestionSchema } from './search';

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
