import { API_PREFIX } from '@csf/contract/client';
import type { RouteSpec } from '@csf/contract/route';
import { routes } from '@csf/contract/routes';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { requireAccess } from '../members/access';
import { authenticate, type Bearer, type Preload } from '../members/bearer';
import { requireOffered } from '../offered';
import { Serialised } from '../reply-summary';
import { whileDatabaseAnswers } from './database-watch';
import { countAtAddress, countRequest } from './rate-limit';
import { BearerCall, RequestCall } from './request-call';
import { bearerTokenOf } from './request-headers';
import { acceptUploads, admitUpload, bodyLimitOf } from './upload';
import { validate } from './validate';

interface Route {
  key: string;
  spec: RouteSpec;
  handler(call: RequestCall, input: unknown): unknown;
  preload: Preload;
}

export const routeSpecs: Record<string, RouteSpec> = routes;

const admittedEarly = new WeakMap<FastifyRequest, Bearer>();

function inputOf(spec: RouteSpec, request: FastifyRequest): unknown {
  return {
    params: validate(spec.params, request.params),
    query: validate(spec.query, request.query),
    body: validate(spec.body, request.body),
  };
}

async function admit(context: Context, route: Route, request: FastifyRequest): Promise<Bearer> {
  const bearer = await authenticate(context, bearerTokenOf(request), route);
  countRequest(context, bearer.account.id, context.settings.MEMBER_REQUESTS_PER_MINUTE);
  requireOffered(context, route.spec.needs);
  requireAccess(bearer.account, route.spec);
  return bearer;
}

async function run({ spec, handler }: Route, call: RequestCall, input: unknown): Promise<unknown> {
  const reply = await handler(call, input);
  // Parsing drops any field that the contract does not name, so none can leak.
  return reply instanceof Serialised ? reply : spec.reply.parse(reply);
}

async function answer(
  context: Context,
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const { spec } = route;
  if (spec.access === 'public') {
    if (!spec.limitsItself) countAtAddress(context, request.ip, route.key);
    requireOffered(context, spec.needs);
    return run(route, new RequestCall(context, request, reply), inputOf(spec, request));
  }
  const bearer = admittedEarly.get(request) ?? (await admit(context, route, request));
  const input = inputOf(spec, request);
  const call = new BearerCall(context, request, reply, bearer, spec);
  const earlier = await call.replay(context.db);
  if (earlier === undefined) return run(route, call, input);
  // A reply kept by an earlier release lacks any field added since, and is repeated as it was.
  return spec.reply.safeParse(earlier).data ?? earlier;
}

function addRoute(
  app: FastifyInstance,
  context: Context,
  route: Route,
  options: RouteOptions,
): void {
  const { upload } = route.spec;
  if (!upload) return void app.route(options);
  app.register(async (scope) => {
    acceptUploads(scope, context);
    scope.route({
      ...options,
      config: { isUpload: true },
      bodyLimit: bodyLimitOf(upload),
      // Before the body is read, so that no stranger can make the server hold one this large.
      async onRequest(request, reply) {
        const bearer = await whileDatabaseAnswers(context, admit(context, route, request));
        admitUpload(context, upload, bearer.account.id, reply);
        admittedEarly.set(request, bearer);
      },
    });
  });
}

function preloadOf({ preloadReply, preloadSummaries }: Feature, key: string): Preload {
  if (preloadReply === key) return 'reply';
  return preloadSummaries?.some((each) => each === key) ? 'summaries' : 'nothing';
}

export function addApiRoutes(app: FastifyInstance, context: Context): void {
  for (const feature of context.features) {
    for (const [key, handler] of Object.entries(feature.routes ?? {})) {
      const [method = '', path] = key.split(' ');
      const spec = routeSpecs[key];
      if (!spec) throw new Error(`The contract has no route ${key}`);
      // `Feature` has checked each handler against its own key; a loop over all keys cannot.
      const route = { key, spec, handler, preload: preloadOf(feature, key) } as Route;
      addRoute(app, context, route, {
        method,
        url: API_PREFIX + path,
        async handler(request, reply) {
          // The app corrects its countdowns by this date.
          reply.headers({ 'cache-control': 'no-store', date: context.clock.now().toUTCString() });
          const answering = answer(context, route, request, reply);
          // An embedded database cannot freeze apart from us, and the upload itself may keep it busy.
          const answered = await (spec.upload && context.isEmbedded
            ? answering
            : whileDatabaseAnswers(context, answering));
          if (answered instanceof Serialised) {
            reply.header('content-type', 'application/json; charset=utf-8');
            return answered.json;
          }
          const { download } = spec;
          if (download) {
            reply.type(download.type);
            reply.header('content-disposition', `attachment; filename="${download.name}"`);
          }
          return answered;
        },
      });
    }
  }
}
