import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, toMs } from '#domain/days.js';
import { unauthorized } from '../core/errors.js';
import { sameSignature, signature } from '../core/signing.js';

export const SESSION_LIFE = 30 * DAY;
const ACCESS_LIFE = 15 * MINUTE;

/**
 * A refresh token is `session.generation.signature`, and a session remembers the newest generation
 * that was used. Using a token again gives the same successor, so a lost reply costs nothing; using
 * one older than that means it was copied, and ends the session.
 */
const refreshToken = (ctx, sessionId, generation) =>
  `${sessionId}.${generation}.${signature(ctx.secret, 'refresh', sessionId, generation)}`;

function readToken(ctx, token) {
  const [sessionId, generation] = token.split('.');
  return sameSignature(token, refreshToken(ctx, sessionId, generation))
    ? { sessionId, generation: Number(generation) }
    : null;
}

export const activeMemberOf = (db, userId) =>
  db
    .selectFrom('members')
    .select(['id', 'businessId', 'role'])
    .where('authUserId', '=', userId)
    .where((eb) => eb('active', '=', eb.lit(1)))
    .executeTakeFirst();

async function tokenPair(ctx, session) {
  const member = await activeMemberOf(ctx.db, session.userId);
  const claims = {
    sub: session.userId,
    sid: session.id,
    memberId: member?.id ?? null,
    businessId: member?.businessId ?? null,
    role: member?.role ?? null,
    iat: Math.floor(ctx.now / 1000),
    exp: Math.floor((ctx.now + ACCESS_LIFE) / 1000),
  };
  return {
    accessToken: ctx.signToken(claims),
    refreshToken: refreshToken(ctx, session.id, session.generation + 1),
  };
}

export async function startSession(ctx, userId) {
  const session = { id: randomUUID(), userId, generation: 0, createdAt: ctx.now, usedAt: ctx.now };
  await ctx.db.insertInto('sessions').values(session).execute();
  return tokenPair(ctx, session);
}

const findSession = (db, id) => db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
const endSession = (db, id) => db.deleteFrom('sessions').where('id', '=', id).execute();

/** Tokens for the caller's session that name the membership it has just gained. */
export const renewTokens = async (ctx) => tokenPair(ctx, await findSession(ctx.db, ctx.user.sessionId));

export async function refreshSession(ctx, body) {
  const token = readToken(ctx, body.refreshToken);
  const session = token && (await findSession(ctx.db, token.sessionId));
  if (!session) throw unauthorized();
  const { generation } = token;
  if (generation < session.generation || toMs(session.usedAt) + SESSION_LIFE <= ctx.now) {
    await endSession(ctx.db, session.id);
    throw unauthorized();
  }
  await ctx.db
    .updateTable('sessions')
    .set({ generation, usedAt: ctx.now })
    .where('id', '=', session.id)
    .where('generation', '<=', generation)
    .execute();
  return tokenPair(ctx, { ...session, generation });
}

export async function signOut(ctx, body) {
  const token = readToken(ctx, body.refreshToken);
  if (token) await endSession(ctx.db, token.sessionId);
  return {};
}

export const endSessionsOf = (db, userId) => db.deleteFrom('sessions').where('userId', '=', userId).execute();
