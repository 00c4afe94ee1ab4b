import type { RequestHandler } from 'express';
import type { Logger } from '../logger';

export function logRequests(logger: Logger): RequestHandler[] {
  if (!logger.isLevelEnabled('http')) return [];
  return [
    (req, res, next) => {
      const start = performance.now();
      res.once('finish', () => {
        const ms = Math.round(performance.now() - start);
        logger.http('Request', { method: req.method, route: req.route?.path, status: res.statusCode, ms });
      });
      next();
    },
  ];
}
