import { draftIssue, quotation } from '#domain/schemas/billing.js';
import { shiftingDetails } from '#domain/schemas/jobs.js';
import * as quotations from '../services/quotations.js';
import { noInput } from './support/replies.js';
import { resourceRoutes } from './support/resource-routes.js';

export default async function quotationRoutes(app) {
  resourceRoutes(app, 'quotations')
    .create(quotation.create, quotations.createQuotation)
    .patch(quotation.patch, quotations.updateQuotation)
    .remove(quotations.deleteQuotation)
    .issue('quotation', draftIssue, quotations.issueQuotation)
    .action(
      'accept',
      'Book the job and win the enquiry',
      shiftingDetails.nullish(),
      quotations.acceptQuotation,
      { answers: 'jobs' },
    )
    .action('reject', 'Record that the customer said no', noInput, quotations.rejectQuotation);
}
