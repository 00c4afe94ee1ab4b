import { extname, sep } from 'node:path';
import { Router } from 'express';
import staticFiles from 'express-static-gzip';

const HASHED_NAME = /[.-][0-9a-zA-Z]{8,}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** Serves a built single-page app with its ready-compressed files. Any page address gets `index.html`. */
export function webApp(folder: string): Router {
  const files = staticFiles(folder, {
    enableBrotli: true,
    orderPreference: ['br', 'gz'],
    serveStatic: {
      setHeaders: (res, file) => {
        const inHashedFolder = ['_expo', 'assets'].some((name) => file.startsWith(folder + sep + name + sep));
        const lasting = inHashedFolder && HASHED_NAME.test(file);
        res.setHeader('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
  return Router()
    .use(files)
    .use((req, res, next) => {
      const wantsPage = !extname(req.path) || req.headers.accept?.includes('text/html');
      if (!wantsPage) return next();
      req.url = '/index.html';
      files(req, res, next);
    });
}
