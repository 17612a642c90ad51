import { Readable } from 'node:stream';
import { z } from 'zod';
import { REPORTS } from '#domain/reports/catalogue.js';
import { reportAnswer, reportQuery } from '#domain/schemas/reports.js';
import { reportCsv, reportPage } from '../reports/run.js';

export default async function reportRoutes(app) {
  const schema = {
    tags: ['figures'],
    summary: 'One report, as a page of JSON or as a whole CSV. The financial ones are for owners',
    params: z.object({ type: z.string().describe(Object.keys(REPORTS).join(', ')) }),
    querystring: reportQuery,
    response: { 200: reportAnswer },
  };
  app.get('/reports/:type', { schema }, async ({ ctx, params, query }, reply) => {
    if (query.format === 'json') return reportPage(ctx, params.type, query);
    const { name, lines } = await reportCsv(ctx, params.type, query);
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${name}"`)
      .send(Readable.from(lines, { objectMode: false }));
  });
}
