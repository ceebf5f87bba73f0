import { z } from 'zod';
import type { Endpoint } from '../endpoint';
import { nearSchema } from '../geometry';
import { serviceSchema } from '../service';
import { doneSchema } from '../values';

export const serviceEndpoints = {
  checkHealth: {
    method: 'get',
    path: '/health',
    summary: 'Answer 200 once the server can search and quote',
    open: true,
    reply: doneSchema,
  },
  getService: {
    method: 'get',
    path: '/service',
    summary: 'List the cities and payment methods on offer',
    open: true,
    query: z.object({ near: nearSchema }),
    reply: serviceSchema,
  },
} as const satisfies Record<string, Endpoint>;
