import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors';
import type { Settings } from '../settings';

/** Limits each address to `RATE_LIMIT_PER_MIN`. Empty when the limit is off. */
export function limitRate({ rateLimitPerMin }: Settings): RequestHandler[] {
  if (rateLimitPerMin === 0) return [];
  return [
    rateLimit({
      windowMs: 60_000,
      limit: rateLimitPerMin,
      standardHeaders: true,
      legacyHeaders: false,
      validate: false,
      handler: (_req, _res, next) =>
        next(new ApiError(429, 'rate_limited', 'Too many requests; wait a minute')),
    }),
  ];
}
