import { createHash } from 'node:crypto';
import { forbidden, invalid, Refusal, unauthorized } from './errors.js';
import { runPrepared } from './prepared.js';

/** Who is calling, read from the database on each request so that a removal takes effect at once. */
const findCaller = (db, sessionId) =>
  runPrepared(db, 'caller', { sessionId }, (slots) =>
    db
      .selectFrom('sessions as s')
      .leftJoin('members as m', (join) =>
        join.onRef('m.authUserId', '=', 's.userId').on((eb) => eb('m.active', '=', eb.lit(1))),
      )
      .leftJoin('businesses as b', 'b.id', 'm.businessId')
      .select(['s.userId', 'm.id as memberId', 'm.role', 'm.businessId', 'b.revision', 'b.stateCode'])
      .where('s.id', '=', slots.sessionId),
  );

function sessionIdOf(request, now) {
  try {
    const claims = request.server.jwt.verify(request.server.jwt.lookupToken(request));
    if (claims.exp * 1000 > now) return claims.sid;
  } catch {
    // A missing, malformed or forged token is refused like an expired one.
  }
  throw unauthorized();
}

/**
 * Gives every request its `ctx`, which is all that services know of it. A route's `config.access`
 * is 'public', 'user' (signed in, with or without a business), 'member' (the default) or 'owner'.
 */
export function guardRoutes(app, shared) {
  app.decorateRequest('ctx', null);

  app.addHook('onRequest', async (request) => {
    const { access = 'member' } = request.routeOptions.config;
    const ctx = {
      ...shared,
      now: shared.clock.now(),
      user: null,
      member: null,
      business: null,
      idempotency: null,
    };
    request.ctx = ctx;
    if (access === 'public') return;

    const sessionId = sessionIdOf(request, ctx.now);
    const [caller] = await findCaller(ctx.db, sessionId);
    if (!caller) throw unauthorized();
    ctx.user = { id: caller.userId, sessionId };
    if (caller.memberId) {
      ctx.member = { id: caller.memberId, role: caller.role };
      ctx.business = { id: caller.businessId, revision: caller.revision, stateCode: caller.stateCode };
    }
    if (access === 'user') return;
    if (!ctx.member)
      throw new Refusal(403, 'no_business', 'Set up your business, or accept an invite, first');
    if (access === 'owner' && !isOwner(ctx)) throw forbidden();
  });

  app.addHook('preHandler', async ({ ctx, headers, method, url, body }) => {
    const key = headers['idempotency-key'];
    if (!key) return;
    if (!/^[ -~]{1,200}$/.test(key))
      throw invalid({ 'Idempotency-Key': 'An Idempotency-Key is 200 plain characters at most' });
    const fingerprint = createHash('sha256')
      .update(JSON.stringify([method, url, body]))
      .digest('base64url');
    ctx.idempotency = { key, fingerprint };
  });
}

export const isOwner = (ctx) => ctx.member.role === 'owner';
