import express from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './accounts/accountRoutes.js';
import { createDeletionPageRouter } from './accounts/deletionPage/deletionPageRoutes.js';
import { createAnalyticsRouter } from './analytics/analyticsRoutes.js';
import { createAskRouter } from './ask/askRoutes.js';
import { createCardRouter } from './cards/cardRoutes.js';
import { createHealthRouter } from './health/healthRoutes.js';
import { createMediaRouter } from './media/mediaRoutes.js';
import {
  createErrorHandler,
  rejectUnknownRoute,
} from './middleware/errorHandler.js';
import { logRequests } from './middleware/requestLogging.js';
import { createQuotaRouter } from './quota/quotaRoutes.js';
import { createReportRouter } from './reports/reportRoutes.js';
import { createSubscriptionRouter } from './subscriptions/subscriptionRoutes.js';

// Android and iOS cache responses on disk, where they would outlive a deleted card.
function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createApp(dependencies) {
  const { config, logger, middleware } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(logRequests(logger), helmet(), disableCaching, ...middleware);
  app.use(
    createAskRouter(dependencies),
    createMediaRouter(dependencies),
    createQuotaRouter(dependencies),
    createCardRouter(dependencies),
    createAccountRouter(dependencies),
    createDeletionPageRouter(dependencies),
    createSubscriptionRouter(dependencies),
    createReportRouter(dependencies),
    createAnalyticsRouter(dependencies),
    createHealthRouter(dependencies),
  );
  app.use(rejectUnknownRoute, createErrorHandler(logger));
  return app;
}
