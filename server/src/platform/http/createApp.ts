import cors from 'cors';
import { once } from 'es-toolkit';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { reportProblem } from '../log';
import { isLoopback } from '../loopback';
import { Problem } from '../problem';
import type { Services } from '../services';
import { openApiDocument } from './openApi';
import type { Route } from './route';
import { webApp } from './webApp';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

function pageHeaders(publicUrl = ''): RequestHandler {
  // Upgrading requests would break a server that is reached by plain HTTP on a LAN.
  const secure = publicUrl.startsWith('https:');
  return helmet({
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: secure ? [] : null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
      },
    },
  });
}

const apiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store').setHeader('X-Content-Type-Options', 'nosniff');
  next();
};

function errorHandler({ log }: Services): ErrorRequestHandler {
  return (error: { status?: number }, request, response, next) => {
    if (response.headersSent) return next(error);
    // Express and its file server give a 4xx status to a path that they cannot read or find.
    const badPath = !(error instanceof Problem) && (error.status ?? 500) < 500;
    const during = `${request.method} ${request.path}`;
    const { status, body } = reportProblem(log, badPath ? new Problem('not_found') : error, during);
    if (status === 429) response.setHeader('Retry-After', String(body.seconds));
    response.status(status).json(body);
  };
}

export function createApp(routes: Route[], services: Services): Express {
  const { HOST, TRUST_PROXY, PUBLIC_URL } = services.settings;
  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    // Other machines can reach a server on loopback only through a proxy on this one.
    .set('trust proxy', TRUST_PROXY ?? (isLoopback(HOST) && 'loopback'));

  app.get(/^\/(?:app(?:\/.*)?)?$/, pageHeaders(PUBLIC_URL), webApp());

  // Any origin may call: a bearer token, unlike a cookie, is never sent for another site.
  app.use(cors({ maxAge: 86_400 }), apiHeaders);
  for (const { key, handle } of routes) {
    const [method, path] = key.split(' ') as [string, string];
    app[method.toLowerCase() as Method](path, (request, response) =>
      handle(services, request, response),
    );
  }
  const document = once(openApiDocument);
  app.get('/openapi.json', (_request, response) => void response.json(document()));

  app.use((_request, _response, next) => next(new Problem('not_found')));
  app.use(errorHandler(services));
  return app;
}
