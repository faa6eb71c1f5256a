import { healthOperations as operations } from '../contract/healthOperations.js';
import { ServiceError } from '../serviceError.js';
import type { ServiceContext } from '../services/context.js';
import type { AddRoute } from './routeRegistrar.js';

const HEALTHY = { status: 'ok' } as const;

export function addHealthRoutes(addRoute: AddRoute, context: ServiceContext): void {
  addRoute(operations.getLiveness, [], () => Promise.resolve(HEALTHY));
  addRoute(operations.getReadiness, [], async () => {
    await context.database.checkHealth().catch((error: unknown) => {
      throw new ServiceError('service_unavailable', 'The database is unreachable or not migrated', {
        cause: error,
      });
    });
    return HEALTHY;
  });
}
