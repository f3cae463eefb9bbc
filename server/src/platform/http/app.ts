import { randomUUID } from 'node:crypto';
import { API_PREFIX } from '@csf/contract/client';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import type { Context, Resource } from '../context';
import { hasProvider } from '../provider-settings';
import { addApiRoutes } from './api-routes';
import { readiness } from './database-watch';
import { sendError } from './error-reply';
import { describeApi } from './openapi';
import { securityHeaders } from './security-headers';
import { addWebApp } from './web-app';

const REQUEST_ID = /^[\w-]{8,64}$/;
const apiDescription: Resource<object> = { open: describeApi };

/** A call that needs no body may still say that it is JSON. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}

/** Node has one limit for receiving any request, and that must leave time for an upload. */
function cutOffSlowBody(request: FastifyRequest, limitMs: number): void {
  const { raw, headers } = request;
  const hasBody = headers['content-length'] ?? headers['transfer-encoding'];
  if (!hasBody || request.routeOptions.config.isUpload) return;
  const timer = setTimeout(() => raw.complete || raw.destroy(), limitMs).unref();
  raw.once('close', () => clearTimeout(timer));
}

function addProbes(app: FastifyInstance, context: Context): void {
  for (const prefix of ['', API_PREFIX]) {
    app.get(`${prefix}/openapi.json`, () => context.use(apiDescription));
    app.get(`${prefix}/health`, () => ({ status: 'ok' }));
    app.get(`${prefix}/ready`, () => readiness(context));
  }
}

function addCallbacks(app: FastifyInstance, context: Context): void {
  for (const callback of context.features.flatMap((feature) => feature.callbacks ?? [])) {
    if (!hasProvider(context, callback.provider)) continue;
    app.get(callback.path, (request, reply) =>
      reply.header('cache-control', 'no-store').redirect(callback.handOn(context, request.query)),
    );
  }
}

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const { settings, metrics, log } = context;
  const app = Fastify({
    bodyLimit: settings.BODY_LIMIT_KB * 1024,
    requestTimeout: settings.UPLOAD_DEADLINE_MS,
    http: { headersTimeout: settings.REQUEST_DEADLINE_MS },
    trustProxy: settings.TRUSTED_PROXIES > 0 && ((_, hop) => hop < settings.TRUSTED_PROXIES),
    genReqId: ({ headers }) =>
      REQUEST_ID.exec(String(headers['x-request-id'] ?? ''))?.[0] ?? randomUUID(),
    frameworkErrors: (error, request, reply) => sendError(context, error, request, reply),
  });
  const headers = securityHeaders(context);

  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers).header('x-request-id', request.id);
    cutOffSlowBody(request, settings.REQUEST_DEADLINE_MS);
    done();
  });
  // The route's pattern is logged and never the URL, which can hold what a member searched for.
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const route = `${request.method} ${request.routeOptions.url ?? '*'}`;
    metrics.requests.observe({ route, status }, elapsedTime / 1000);
    log.info({ requestId: request.id, route, status, ms: Math.round(elapsedTime) }, 'request');
    done();
  });
  app.setErrorHandler((error, request, reply) => sendError(context, error, request, reply));
  acceptEmptyJson(app);
  addProbes(app, context);
  addApiRoutes(app, context);
  addCallbacks(app, context);
  await addWebApp(app);
  return app;
}
