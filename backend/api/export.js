import { dayOf } from '#domain/days.js';
import { exportBusiness } from '../services/export.js';

export default async function exportRoutes(app) {
  const schema = {
    tags: ['business'],
    summary: 'Download one zip with every table as CSV, and the pictures',
  };
  app.get('/export', { config: { access: 'owner' }, schema }, async ({ ctx }, reply) => {
    const zip = await exportBusiness(ctx);
    return reply
      .type('application/zip')
      .header('content-disposition', `attachment; filename="bilty-export-${dayOf(ctx.now)}.zip"`)
      .send(zip);
  });
}
