import type { ServerResponse } from 'node:http';
import { extname, join } from 'node:path';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';
import { packageRoot } from '../paths';

const HASHED_NAME = /[.-][0-9a-f]{32}[^/\\]*$/;

/** A file named by its content never changes. The rest are checked, so a release is seen at once. */
function setCaching(response: ServerResponse, path: string): void {
  response.setHeader(
    'Cache-Control',
    HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** Serves the built web app under /app/. Mount it at the root. */
export function webApp(folder = join(packageRoot, 'dist', 'web')): express.Router {
  const router = express.Router({ strict: true });
  router.get(['/', '/app'], (_request, response) => response.redirect('/app/'));
  router.use(
    '/app',
    (request, _response, next) => {
      // A screen's address has no extension. A missing script must not be answered with the page.
      if (!extname(request.path)) request.url = '/index.html';
      next();
    },
    expressStaticGzip(folder, {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { cacheControl: false, redirect: false, setHeaders: setCaching },
    }),
    (_request, response) => response.sendStatus(404),
  );
  return router;
}
