import { z } from 'zod';
import { checkDatabase } from '../core/database.js';

export default async function healthRoutes(app) {
  const schema = {
    summary: 'Whether the server can reach its database',
    response: { 200: z.object({ ok: z.boolean() }) },
  };
  app.get('/health', { config: { access: 'public' }, schema }, async ({ ctx }) => {
    await checkDatabase(ctx.db);
    return { ok: true };
  });
}
