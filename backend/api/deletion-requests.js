import { z } from 'zod';
import { deletionRequestCreate } from '#domain/schemas/account.js';
import { cancelRequest, listRequests, readRequest, requestDeletion } from '../services/deletion-requests.js';
import { byId, listOf } from './support/resource-routes.js';

const deletionRequest = z.object({
  id: z.string(),
  businessId: z.string(),
  memberId: z.string(),
  scope: z.enum(['business', 'profile']),
  status: z.enum(['pending', 'done']),
  requestedAt: z.string(),
  purgeAt: z.string(),
});

export default async function deletionRequestRoutes(app) {
  const described = (summary, reply, input) => ({
    schema: { tags: ['deletionRequests'], summary, ...input, response: { 200: reply } },
  });

  app.get(
    '/deletion-requests',
    described('List deletion requests; staff see only their own', listOf(deletionRequest)),
    ({ ctx }) => listRequests(ctx),
  );

  app.get(
    '/deletion-requests/:id',
    described('Read one deletion request', deletionRequest, { params: byId }),
    ({ ctx, params }) => readRequest(ctx, params.id),
  );

  app.post(
    '/deletion-requests',
    described(
      "As owner, delete the business in 7 days; as staff, delete one's own profile now",
      deletionRequest,
      { body: deletionRequestCreate },
    ),
    ({ ctx, body }) => requestDeletion(ctx, body),
  );

  app.delete(
    '/deletion-requests/:id',
    { config: { access: 'owner' }, ...described("Cancel the business's deletion", byId, { params: byId }) },
    ({ ctx, params }) => cancelRequest(ctx, params.id),
  );
}
