import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

const errorReply = z
  .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .describe('A refusal, with a message fit to show a user');

/** Publishes every route's schemas at /openapi.json, with who may call it as `x-access`. */
export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bilty', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform(document) {
      const access = document.route.config?.access ?? 'member';
      const schema = {
        ...document.schema,
        response: { ...document.schema?.response, default: errorReply },
        security: access === 'public' ? [] : [{ bearer: [] }],
        'x-access': access,
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
