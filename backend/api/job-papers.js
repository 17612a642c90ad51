import { draftIssue } from '#domain/schemas/billing.js';
import { bilty, carReport, packingSlip } from '#domain/schemas/jobs.js';
import * as papers from '../services/job-papers.js';
import { resourceRoutes } from './support/resource-routes.js';

export default async function jobPaperRoutes(app) {
  resourceRoutes(app, 'bilties')
    .create(bilty.create, papers.createBilty)
    .patch(bilty.patch, papers.updateBilty)
    .remove(papers.deleteBilty)
    .issue('bilty', draftIssue, papers.issueBilty);

  resourceRoutes(app, 'packingSlips')
    .create(packingSlip.create, papers.createPackingSlip)
    .patch(packingSlip.patch, papers.updatePackingSlip)
    .remove(papers.deletePackingSlip);

  resourceRoutes(app, 'carReports')
    .create(carReport.create, papers.createCarReport)
    .patch(carReport.patch, papers.updateCarReport)
    .remove(papers.deleteCarReport);
}
