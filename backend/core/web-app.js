import fastifyStatic from '@fastify/static';
import { notFound } from './errors.js';

// These file names carry a hash of their content.
const NEVER_CHANGES = /[\\/](_expo[\\/]static|assets)[\\/].*[0-9a-f]{32}/;

/** Serves the browser version under /app/. A path that is no file is one of the app's own screens. */
export async function serveWebApp(app, { webDir }) {
  const hidden = { schema: { hide: true } };
  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_request, reply) => reply.redirect('/app/'));
  await app.register(fastifyStatic, {
    root: webDir,
    prefix: '/app/',
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        NEVER_CHANGES.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && /^\/app\/[^.?]+(\?|$)/.test(request.url);
    if (!isScreen) throw notFound('address');
    // A reply is a thenable: were it returned, Fastify would wait on it again, with more close listeners.
    reply.sendFile('index.html');
  });
}
