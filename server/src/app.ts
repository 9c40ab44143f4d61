import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createNotFoundError } from './http/problem.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRouter } from './http/router.js';
import { authenticateRequest } from './modules/auth/sessions.js';
import { createRoutes } from './routes.js';
import { createPublicMediaRouter } from './storage/publicMedia.js';

/** Takes half the time of the default, 6, for responses that are at most a tenth larger. */
const GZIP_LEVEL = 4;

export function createApp(dependencies: Dependencies): Express {
  const { config, database, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(compression({ level: GZIP_LEVEL }));
  app.use(createPublicMediaRouter(config.MEDIA_DIRECTORY));
  app.use(
    createRouter(createRoutes(dependencies), header =>
      authenticateRequest(database, header),
    ),
  );
  app.use(request => {
    throw createNotFoundError(
      `No route matches ${request.method} ${request.path}`,
    );
  });
  app.use(createErrorHandler(logger));
  return app;
}
