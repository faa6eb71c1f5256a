import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { getCorsOptions } from './middleware/cors.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errors.js';
import { createRequestLogger } from './middleware/logRequests.js';
import { createRateLimiters } from './middleware/rateLimits.js';
import { addAccountRoutes } from './routes/accountRoutes.js';
import { addFileRoutes } from './routes/fileRoutes.js';
import { addHealthRoutes } from './routes/healthRoutes.js';
import { addMemberRoutes } from './routes/memberRoutes.js';
import { createRouteRegistrar } from './routes/routeRegistrar.js';
import { addSyncRoutes } from './routes/syncRoutes.js';
import type { ServiceContext } from './services/context.js';

/** Each chunk costs a trip to the thread pool and a write; the default 16 KiB makes dozens for a pull's page. */
const COMPRESSION_CHUNK_BYTES = 128 * 1024;

/** Assembles the routes. It opens no port and reads no environment variable. */
export function createExpressApp(context: ServiceContext): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustProxyHopCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(cors(getCorsOptions(context.settings)));
  app.use(
    compression({ chunkSize: COMPRESSION_CHUNK_BYTES, brotli: { chunkSize: COMPRESSION_CHUNK_BYTES } }),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  const addRoute = createRouteRegistrar(app, context);
  const rateLimiters = createRateLimiters(context);
  addSyncRoutes(addRoute, context);
  addFileRoutes(addRoute, context);
  addAccountRoutes(addRoute, context, rateLimiters);
  addMemberRoutes(addRoute, context, rateLimiters);
  addHealthRoutes(addRoute, context);

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
