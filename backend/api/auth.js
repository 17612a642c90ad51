import { z } from 'zod';
import { codeRequest, codeVerify, tokenRefresh } from '#domain/schemas/account.js';
import { refreshSession, signOut } from '../services/sessions.js';
import { requestCode, verifyCode } from '../services/sign-in.js';
import { tokenPair } from './support/replies.js';

export default async function authRoutes(app) {
  const open = (summary, schema, reply) => ({
    config: { access: 'public' },
    schema: { tags: ['auth'], summary, ...schema, response: { 200: reply } },
  });
  const post = (url, summary, body, reply, service) =>
    app.post(url, open(summary, { body }, reply), (request) =>
      service(request.ctx, request.body, request.ip),
    );

  const channels = z.object({ phone: z.boolean(), email: z.boolean() });
  app.get(
    '/auth/channels',
    open('How this server can send a code', {}, channels),
    async ({ ctx }) => ctx.sender.channels,
  );
  post(
    '/auth/otp/request',
    'Send a sign-in code',
    codeRequest,
    z.object({ resendAfterSeconds: z.int() }),
    requestCode,
  );
  post('/auth/otp/verify', 'Sign in with a code', codeVerify, tokenPair, verifyCode);
  post('/auth/refresh', 'Trade a refresh token for the next pair', tokenRefresh, tokenPair, refreshSession);
  post('/auth/sign-out', 'End a session', tokenRefresh, z.object({}), signOut);
}
