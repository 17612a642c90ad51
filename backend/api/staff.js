import { inviteCreate, memberPatch, memberRole } from '#domain/schemas/account.js';
import { acceptInvite, createInvite, setRole, updateMember, withdrawInvite } from '../services/staff.js';
import { tokenPair } from './support/replies.js';
import { byId, resourceRoutes } from './support/resource-routes.js';

export default async function staffRoutes(app) {
  resourceRoutes(app, 'members')
    .patch(memberPatch, updateMember, { summary: "Change one's own name or, as owner, any member" })
    .action('role', 'Make a member an owner or staff', memberRole, setRole, { access: 'owner' });

  resourceRoutes(app, 'invites', { access: 'owner' })
    .create(inviteCreate, createInvite)
    .remove(withdrawInvite)
    .route({
      method: 'POST',
      url: '/invites/:id/accept',
      access: 'user',
      summary: 'Join the business that sent this invite',
      params: byId,
      reply: tokenPair,
      handler: ({ ctx, params }) => acceptInvite(ctx, params.id),
    });
}
