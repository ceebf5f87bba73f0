import { z } from 'zod';
import type { Offer } from './driver';
import { fixSchema, type DriverPosition, type Order } from './orders';
import type { Refusal } from './refusals';
import { idSchema } from './values';

const offerAnswerSchema = z.object({ offerId: idSchema });

/** What a client may send, once connected with `auth: { token }`. */
export const clientEventSchemas = {
  'driver:location': fixSchema,
  'driver:online': z.object({ online: z.boolean() }),
  'offer:accept': offerAnswerSchema,
  'offer:decline': offerAnswerSchema,
};
export type ClientEvent = keyof typeof clientEventSchemas;
export type ClientPayload<Event extends ClientEvent> = z.infer<
  (typeof clientEventSchemas)[Event]
>;

export type Acknowledgement = { ok: true } | ({ ok: false } & Refusal);

export type ClientEvents = {
  [Event in ClientEvent]: (
    payload: ClientPayload<Event>,
    acknowledge?: (reply: Acknowledgement) => void,
  ) => void;
};

export interface ServerEvents {
  /** To a driver. */
  offer: (offer: Offer) => void;
  /** To a driver whose offer or job changed: read `GET /driver` again. */
  'driver:changed': () => void;
  /** To the order's customer. */
  'order:update': (order: Order) => void;
  /** To the job's customer. */
  'driver:location': (position: DriverPosition) => void;
}
