import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { systemClock } from './core/clock.js';
import { replyWithError } from './core/error-replies.js';
import { tooOften } from './core/errors.js';
import { guardRoutes } from './core/guard.js';
import { openMediaStore } from './core/media-store.js';
import { describeApi } from './core/openapi.js';
import { loadSecret } from './core/signing.js';
import { takeTurns } from './core/turns.js';
import { serveWebApp } from './core/web-app.js';

const MB = 1024 * 1024;

const securityHeaders = {
  contentSecurityPolicy: {
    directives: {
      // The sign-in screen can point the app at another server.
      connectSrc: ['*', 'data:', 'blob:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'blob:'],
      fontSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // An office may serve plain HTTP on its own network.
      upgradeInsecureRequests: null,
    },
  },
};

/** Many clients send a JSON content type on a request that has no body. */
function acceptEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parse(request, text, done) : done(null, undefined),
  );
}

/**
 * The whole server, not yet listening. `onCommit` hears of numbers taken, people erased and staff changed.
 * `checkReplies` holds every answer against its published schema, which tests do.
 */
export async function buildApp({
  settings,
  db,
  sender,
  clock = systemClock,
  media = openMediaStore(settings),
  onCommit,
  logger = { level: 'warn' },
  checkReplies = false,
}) {
  const app = Fastify({
    logger,
    trustProxy: settings.trustProxy,
    bodyLimit: MB,
    // Loading the routes on a busy machine can outlast the default of ten seconds.
    pluginTimeout: 0,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(checkReplies ? serializerCompiler : () => JSON.stringify);
  app.setErrorHandler(replyWithError);
  acceptEmptyJson(app);
  takeTurns(app);

  const secret = await loadSecret(db);
  // The guard checks expiry against the server's one clock.
  await app.register(jwt, { secret, verify: { algorithms: ['HS256'], ignoreExpiration: true } });
  await app.register(helmet, securityHeaders);
  // Sign-in is by header, never by cookie, so another origin gains nothing by calling.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PATCH', 'PUT', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 7200,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    // Up to this size, handing the work to another thread costs more than doing it.
    syncThreshold: 256 * 1024,
    zlibOptions: { level: 2 },
    globalDecompression: false,
  });
  await app.register(multipart, { limits: { fileSize: 10 * MB, files: 1, fields: 10, fieldSize: 10_000 } });
  await describeApi(app);

  await app.register(async (api) => {
    guardRoutes(api, {
      db,
      clock,
      media,
      sender,
      secret,
      onCommit,
      signToken: (claims) => app.jwt.sign(claims),
    });
    await api.register(rateLimit, {
      max: settings.requestsPerMinute,
      timeWindow: 60_000,
      keyGenerator: (request) => request.ctx.user?.id ?? request.ip,
      errorResponseBuilder: () => tooOften('Too many requests. Wait a minute and try again'),
    });
    api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
    await api.register(autoload, {
      dir: fileURLToPath(new URL('api', import.meta.url)),
      maxDepth: 0,
      ignorePattern: /\.test\.js$/,
    });
  });
  await serveWebApp(app, settings);
  return app;
}
