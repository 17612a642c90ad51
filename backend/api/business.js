import { z } from 'zod';
import { businessCreate, businessPatch } from '#domain/schemas/account.js';
import { businessRecord, RECORDS } from '#domain/schemas/records.js';
import { readBusiness, readMe, setUpBusiness, updateBusiness } from '../services/business.js';
import { tokenPair } from './support/replies.js';

const me = z.object({
  member: RECORDS.members.nullable(),
  business: businessRecord.nullable(),
  invites: z.array(z.object({ id: z.string(), name: z.string(), businessName: z.string() })),
});

export default async function businessRoutes(app) {
  const options = (access, summary, reply, body) => ({
    config: { access },
    schema: { tags: ['business'], summary, ...(body && { body }), response: { 200: reply } },
  });
  app.get('/me', options('user', 'Who is signed in, and where they work or are invited', me), ({ ctx }) =>
    readMe(ctx),
  );
  app.get('/business', options('member', 'Read the business profile', businessRecord), ({ ctx }) =>
    readBusiness(ctx),
  );
  app.post(
    '/business',
    options('user', 'Set up a business', tokenPair.extend({ business: businessRecord }), businessCreate),
    ({ ctx, body }) => setUpBusiness(ctx, body),
  );
  app.patch(
    '/business',
    options('owner', 'Change the business profile', businessRecord, businessPatch),
    ({ ctx, body }) => updateBusiness(ctx, body),
  );
}
