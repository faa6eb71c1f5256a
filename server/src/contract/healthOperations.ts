import { z } from 'zod';
import type { Operation } from './operation.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const healthOperations = {
  getLiveness: {
    method: 'get',
    path: '/health/live',
    summary: 'The process is running',
    isPublic: true,
    status: 200,
    response: healthSchema,
    errors: [],
  },
  getReadiness: {
    method: 'get',
    path: '/health/ready',
    summary: 'The database is reachable and has its schema',
    isPublic: true,
    status: 200,
    response: healthSchema,
    errors: [],
  },
} satisfies Record<string, Operation>;
