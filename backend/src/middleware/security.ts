import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

/** Headers for pages and their files. */
export const pageHeaders = ({ publicUrl }: Settings): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // The map draws in workers.
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
    // An opener policy cuts popups off from the app that opened them.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });

/** Headers for the API. Browsers at other origins may call it only when `CORS_ORIGINS` lists them. */
export function apiHeaders({ corsOrigins }: Settings): RequestHandler {
  const shareWithListed = corsOrigins.length > 0 && cors({ origin: corsOrigins, exposedHeaders: '*' });
  return (req, res, next) => {
    res.setHeader('X-Content-Type-Options', 'nosniff');
    if (shareWithListed) shareWithListed(req, res, next);
    else next();
  };
}
