import { z } from 'zod';
import { RESOURCES } from '#domain/resources.js';
import * as f from '#domain/schemas/fields.js';
import { RECORDS } from '#domain/schemas/records.js';
import { SEARCHABLE } from '#domain/search.js';
import { listRecords } from '../../services/lists.js';
import { readRecord } from '../../services/reading.js';

export const byId = z.object({ id: f.id });

const LIMIT_MESSAGE = 'Use a limit from 1 to 200';

export const paging = {
  limit: z.coerce
    .number(LIMIT_MESSAGE)
    .int(LIMIT_MESSAGE)
    .min(1, LIMIT_MESSAGE)
    .max(200, LIMIT_MESSAGE)
    .default(50),
  cursor: f.text(100),
};

export const filtersOf = (resource) => ({
  ...Object.fromEntries(
    Object.entries(RESOURCES[resource].filters).map(([name, { schema }]) => [name, f.optional(schema)]),
  ),
  ...(SEARCHABLE.includes(resource) && { q: f.text(200) }),
});

export const listOf = (record) =>
  z.object({
    items: z.array(record),
    total: z.int().optional(),
    nextCursor: z.string().nullable(),
    sums: z.record(z.string(), z.int()).optional(),
  });

/**
 * Declares a resource's routes: always its list and its read, then whichever writes are chained on.
 * A write's service resolves to an id, and the route answers with that record.
 */
export function resourceRoutes(app, resource, { access } = {}) {
  const { path, noun, sums } = RESOURCES[resource];
  const route = ({ method, url, summary, reply, handler, access: only = access, ...schema }) =>
    app.route({
      method,
      url,
      config: { access: only },
      schema: { tags: [resource], summary, ...schema, response: { 200: reply } },
      handler,
    });
  const write = ({ answers = resource, run, ...options }) =>
    route({
      ...options,
      reply: RECORDS[answers],
      handler: async (request) => readRecord(request.ctx, answers, await run(request)),
    });
  const one = { url: `${path}/:id`, params: byId };

  route({
    method: 'GET',
    url: path,
    summary: `List ${noun} records`,
    querystring: z.object({
      ...filtersOf(resource),
      ...paging,
      ...(sums && { sums: z.enum(['true', 'false']).optional() }),
    }),
    reply: listOf(RECORDS[resource]),
    handler: ({ ctx, query }) => listRecords(ctx, resource, query),
  });
  route({
    method: 'GET',
    ...one,
    summary: `Read one ${noun}`,
    reply: RECORDS[resource],
    handler: ({ ctx, params }) => readRecord(ctx, resource, params.id),
  });

  const routes = {
    /** Any other route of this resource. */
    route(options) {
      route(options);
      return routes;
    },
    create(body, service, options) {
      write({
        method: 'POST',
        url: path,
        summary: `Add one ${noun}`,
        body,
        run: (request) => service(request.ctx, request.body),
        ...options,
      });
      return routes;
    },
    patch(body, service, options) {
      write({
        method: 'PATCH',
        ...one,
        summary: `Change one ${noun}`,
        body,
        run: (request) => service(request.ctx, request.params.id, request.body),
        ...options,
      });
      return routes;
    },
    action(name, summary, body, service, options) {
      return routes.patch(body, service, { method: 'POST', url: `${one.url}/${name}`, summary, ...options });
    },
    issue(type, body, service) {
      return routes.create(body, service, {
        url: `/documents/${type}/issue`,
        summary: `Number and freeze one ${noun}`,
      });
    },
    remove(service, options) {
      const handler = async ({ ctx, params }) => ({ id: await service(ctx, params.id) });
      return routes.route({
        method: 'DELETE',
        ...one,
        summary: `Delete one ${noun}`,
        reply: byId,
        handler,
        ...options,
      });
    },
  };
  return routes;
}
