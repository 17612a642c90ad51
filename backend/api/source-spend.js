import { z } from 'zod';
import { sourceSpend } from '#domain/schemas/account.js';
import { optional } from '#domain/schemas/fields.js';
import { sourceSpendRecord } from '#domain/schemas/reports.js';
import { listSpend, setSpend } from '../reports/source-spend.js';
import { listOf } from './support/resource-routes.js';

const month = optional(sourceSpend.shape.month);

const forOwners = (summary, schema, reply) => ({
  config: { access: 'owner' },
  schema: { tags: ['figures'], summary, ...schema, response: { 200: reply } },
});

export default async function sourceSpendRoutes(app) {
  app.get(
    '/source-spend',
    forOwners(
      'What was spent on each source, by month',
      { querystring: z.object({ from: month, to: month }) },
      listOf(sourceSpendRecord),
    ),
    async ({ ctx, query }) => {
      const items = await listSpend(ctx, query);
      return { items, total: items.length, nextCursor: null };
    },
  );
  app.put(
    '/source-spend',
    forOwners("Set a source's spend for a month; 0 clears it", { body: sourceSpend }, sourceSpendRecord),
    ({ ctx, body }) => setSpend(ctx, body),
  );
}
