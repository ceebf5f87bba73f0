import { z } from 'zod';
import {
  driverStateSchema,
  earningPageSchema,
  jobStepSchema,
  nearbyDriverSchema,
} from '../driver';
import type { Endpoint } from '../endpoint';
import { pointQuerySchema } from '../geometry';
import { fixSchema, problemKindSchema } from '../orders';
import { byIdSchema, idSchema } from '../values';

export const driverEndpoints = {
  listNearbyDrivers: {
    method: 'get',
    path: '/drivers/nearby',
    summary: 'List coarse positions of free drivers',
    query: pointQuerySchema,
    reply: z.object({ drivers: z.array(nearbyDriverSchema) }),
  },
  getDriverState: {
    method: 'get',
    path: '/driver',
    summary: "Read the driver's status, offer and job",
    reply: driverStateSchema,
    refusals: ['not_a_driver'],
  },
  takeJobStep: {
    method: 'post',
    path: '/driver/jobs/{id}/steps',
    summary: 'Move a job on; repeating a step changes nothing',
    params: byIdSchema,
    body: z.object({
      step: jobStepSchema,
      /** Delivers even without a fix at the drop-off. The operator sees that. */
      confirmed: z.boolean().optional(),
    }),
    reply: driverStateSchema,
    refusals: [
      'not_a_driver',
      'wrong_order_status',
      'too_far_from_pickup',
      'too_far_from_dropoff',
    ],
  },
  reportProblem: {
    method: 'post',
    path: '/driver/jobs/{id}/problem',
    summary: 'Report that nobody is there, or that nobody pays',
    params: byIdSchema,
    body: z.object({ kind: problemKindSchema }),
    reply: driverStateSchema,
    refusals: ['not_a_driver', 'wrong_order_status'],
  },
  listEarnings: {
    method: 'get',
    path: '/driver/earnings',
    summary: 'List earnings, newest first',
    query: z.object({ cursor: idSchema.optional() }),
    reply: earningPageSchema,
    refusals: ['not_a_driver'],
  },
} as const satisfies Record<string, Endpoint>;

/** Served by the demo alone, as its stand-in for a driver's GPS. */
export const simulateDriveEndpoint = {
  method: 'get',
  path: '/demo/drive',
  summary: "Simulate the drive from a point to the job's next stop",
  query: pointQuerySchema,
  /** One fix a second. */
  reply: z.object({ fixes: z.array(fixSchema) }),
  refusals: ['not_a_driver'],
} as const satisfies Endpoint;
