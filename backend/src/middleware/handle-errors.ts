import type { ErrorRequestHandler } from 'express';
import type { Failure } from '@cafe-finder/domain/schemas/service';
import { ApiError } from '../errors';
import type { Logger } from '../logger';
import { sendJson } from '../routes/mount';

type Thrown = Error & { status?: number; code?: string };

function explain(error: Thrown): ApiError {
  if (error instanceof ApiError) return error;
  if (error.code === 'SQLITE_FULL' || error.code === 'ENOSPC') {
    return new ApiError(507, 'storage_full', "The server's disk is full; nothing was saved");
  }
  if (error.code?.startsWith('SQLITE_BUSY'))
    return new ApiError(503, 'busy', 'The server is busy; try again');
  if (error.status && error.status < 500) {
    return new ApiError(error.status, error.status === 404 ? 'not_found' : 'invalid_request', error.message);
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server');
}

export const handleErrors =
  (logger: Logger): ErrorRequestHandler =>
  (error: Thrown, req, res, _next) => {
    const { status, code, message, field } = explain(error);
    if (status >= 500) {
      // The message may quote a query's values, so only the frames of the stack are kept.
      const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
      logger.error('Request failed', { route: req.route?.path, error: error.name, code: error.code, frames });
    }
    if (res.headersSent) return void res.destroy();
    res.setHeader('Cache-Control', 'no-store');
    sendJson(res, status, { error: { code, message, field } } satisfies Failure);
  };
