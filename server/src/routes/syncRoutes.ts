import { syncOperations as operations } from '../contract/syncOperations.js';
import type { ServiceContext } from '../services/context.js';
import { pullChanges } from '../services/pull.js';
import { pushChanges } from '../services/push.js';
import type { AddRoute } from './routeRegistrar.js';

export function addSyncRoutes(addRoute: AddRoute, context: ServiceContext): void {
  addRoute(operations.pullChanges, [], ({ user, query }) => pullChanges(context, user.id, query));
  addRoute(operations.pushChanges, [], ({ user, body }) => pushChanges(context, user, body));
}
