import { dashboardAnswer } from '#domain/schemas/reports.js';
import { dashboard } from '../reports/dashboard.js';

export default async function dashboardRoutes(app) {
  const schema = {
    tags: ['figures'],
    summary: 'What needs doing, how the month is going and who owes money',
    response: { 200: dashboardAnswer },
  };
  app.get('/dashboard', { schema }, ({ ctx }) => dashboard(ctx));
}
