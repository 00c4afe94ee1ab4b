import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type Express, type RequestHandler, type Router } from 'express';
import type { Context } from './context';
import { notFound } from './errors';
import { handleErrors } from './middleware/handle-errors';
import { logRequests } from './middleware/log-requests';
import { limitRate } from './middleware/rate-limits';
import { apiHeaders, pageHeaders } from './middleware/security';
import { webApp } from './middleware/web-app';
import { WEB_APP_DIR } from './paths';
import { FEATURES } from './routes/features';
import { mountRoutes } from './routes/mount';
import type { Chore, Route } from './routes/route';

function lazyDocs(routes: Route[]): RequestHandler {
  let router: Promise<Router> | undefined;
  return async (req, res, next) => {
    router ??= import('./routes/openapi').then(({ docsRouter }) => docsRouter(routes));
    (await router)(req, res, next);
  };
}

export function createApp(context: Context): { app: Express; chores: Chore[] } {
  const { settings, logger } = context;
  const features = FEATURES.map((feature) => feature(context));
  const routes = features.flatMap((feature) => feature.routes);

  const app = express().disable('x-powered-by').set('trust proxy', settings.trustedProxies);
  const compress = compression({ brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } }, level: 3 });
  const secure = apiHeaders(settings);
  app.use(...logRequests(logger), (req, res, next) =>
    secure(req, res, () => (req.headers['accept-encoding'] ? compress(req, res, next) : next())),
  );
  for (const limit of limitRate(settings)) app.use('/api', limit);
  mountRoutes(app, routes);

  app.use(pageHeaders(settings));
  app.use('/api/docs', lazyDocs(routes));
  app.use('/api', (_req, _res, next) => next(notFound('route')));
  app.use(webApp(WEB_APP_DIR));
  app.use((_req, _res, next) => next(notFound('page')));
  app.use(handleErrors(logger));
  return { app, chores: features.flatMap((feature) => feature.chores ?? []) };
}
