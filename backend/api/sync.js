import { z } from 'zod';
import { SYNCED } from '#domain/resources.js';
import { businessRecord, RECORDS } from '#domain/schemas/records.js';
import { workingSet } from '../services/working-set.js';

const revision = z.object({ revision: z.int() });

const set = revision.extend({
  full: z.boolean(),
  cutShort: z.boolean().optional(),
  business: businessRecord.nullable(),
  records: z.object(Object.fromEntries(SYNCED.map((resource) => [resource, z.array(RECORDS[resource])]))),
  removed: z.array(z.object({ resource: z.string(), id: z.string() })),
});

export default async function syncRoutes(app) {
  const check = {
    tags: ['sync'],
    summary: 'A number that rises with every change to the business',
    response: { 200: revision },
  };
  app.get('/revision', { schema: check }, async ({ ctx }) => ({ revision: ctx.business.revision }));

  const schema = {
    tags: ['sync'],
    summary: 'What a phone needs with no signal: whole, or as changes since a revision',
    querystring: z.object({ since: z.coerce.number().int().min(0).default(0) }),
    response: { 200: set },
  };
  app.get('/working-set', { schema }, ({ ctx, query }) => workingSet(ctx, query));
}
