import { z } from 'zod';
import { byChoice } from '#domain/filters.js';
import { activity, enquiry, enquiryMerge, enquiryStatus } from '#domain/schemas/enquiries.js';
import { RECORDS } from '#domain/schemas/records.js';
import { ENQUIRY_STATUSES } from '#domain/statuses.js';
import { URGENCY_LABELS } from '#domain/urgency.js';
import {
  createEnquiry,
  listEnquiryHistory,
  logActivity,
  setEnquiryStatus,
  updateEnquiry,
} from '../services/enquiries.js';
import { mergeEnquiries } from '../services/enquiry-merge.js';
import { priceGuide } from '../services/price-guide.js';
import { countEnquiries, listTodo } from '../services/todo.js';
import { byId, filtersOf, listOf, paging, resourceRoutes } from './support/resource-routes.js';

const countsOf = (table) => z.object(Object.fromEntries(Object.keys(table).map((key) => [key, z.int()])));

export default async function enquiryRoutes(app) {
  resourceRoutes(app, 'history').create(activity, logActivity, {
    summary: 'Log a call, a message or a note on an enquiry',
  });

  resourceRoutes(app, 'enquiries')
    .create(enquiry.create, createEnquiry)
    .patch(enquiry.patch, updateEnquiry)
    .action('status', 'Mark an enquiry lost, or reopen it', enquiryStatus, setEnquiryStatus)
    .action('merge', 'Merge two duplicates into the earlier one', enquiryMerge, mergeEnquiries)
    .route({
      method: 'GET',
      url: '/enquiries/todo',
      summary: 'The open enquiries that need attention, most urgent first',
      querystring: z.object({
        ...filtersOf('enquiries'),
        ...paging,
        reason: byChoice('reason', URGENCY_LABELS).schema.optional(),
      }),
      reply: listOf(RECORDS.enquiries.extend({ reason: z.enum(Object.keys(URGENCY_LABELS)) })),
      handler: ({ ctx, query }) => listTodo(ctx, query),
    })
    .route({
      method: 'GET',
      url: '/enquiries/counts',
      summary: 'How many enquiries have each status and each reason to be on To do',
      querystring: z.object(filtersOf('enquiries')),
      reply: countsOf(ENQUIRY_STATUSES).extend({ todo: z.int(), reasons: countsOf(URGENCY_LABELS) }),
      handler: ({ ctx, query }) => countEnquiries(ctx, query),
    })
    .route({
      method: 'GET',
      url: '/enquiries/:id/history',
      summary: "An enquiry's timeline, oldest first",
      params: byId,
      querystring: z.object(paging),
      reply: listOf(RECORDS.history),
      handler: ({ ctx, params, query }) => listEnquiryHistory(ctx, params.id, query),
    })
    .route({
      method: 'GET',
      url: '/enquiries/:id/price-guide',
      summary: 'What recent won moves like this one were quoted, before GST',
      params: byId,
      reply: z.object({
        count: z.int(),
        low: z.int().nullable(),
        high: z.int().nullable(),
        lastQuotationId: z.string().nullable(),
      }),
      handler: ({ ctx, params }) => priceGuide(ctx, params.id),
    });
}
