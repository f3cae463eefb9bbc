import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { WEB_FOLDER } from '../assets';
import { AppError } from '../errors';

const HASHED_NAME = /[-.][0-9a-f]{32}\./;
const SCREEN_URL = /^\/(?!api\/)[^.?]*(\?|$)/;

/** Serves the web export. Every screen's URL gets the same page, which then shows that screen. */
export async function addWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: WEB_FOLDER,
    wildcard: false,
    globIgnore: ['**/*.br', '**/*.gz'],
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!isPage || !SCREEN_URL.test(request.url)) throw new AppError('not_found');
    return reply.sendFile('index.html');
  });
}
