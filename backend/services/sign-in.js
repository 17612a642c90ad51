import { randomInt, randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, toMs } from '#domain/days.js';
import { invalid, tooOften, unavailable } from '../core/errors.js';
import { sameSignature, signature } from '../core/signing.js';
import { startSession } from './sessions.js';

export const CODE_LIFE = 10 * MINUTE;
const CODE_TRIES = 5;
const RESEND_AFTER = 30_000;

/** An address may be a whole office, or a mobile network's many customers. */
const LIMITS = {
  codesAnHour: { max: 10, window: HOUR },
  codesADay: { max: 30, window: DAY },
  addressCodes: { max: 500, window: HOUR },
  addressTries: { max: 2000, window: HOUR },
};

/** Counted in the database, so that several processes share one limit. The key hides whose it is. */
async function countAttempt({ db, now, secret }, limit, who) {
  const { max, window } = LIMITS[limit];
  const unlessOver = (eb, fresh, running) =>
    eb.case().when('attempts.resetAt', '<=', now).then(eb.ref(fresh)).else(running).end();
  const { count } = await db
    .insertInto('attempts')
    .values({ key: signature(secret, 'attempt', limit, who), count: 1, resetAt: now + window })
    .onConflict((clash) =>
      clash.column('key').doUpdateSet((eb) => ({
        count: unlessOver(eb, 'excluded.count', eb('attempts.count', '+', 1)),
        resetAt: unlessOver(eb, 'excluded.resetAt', eb.ref('attempts.resetAt')),
      })),
    )
    .returning('count')
    .executeTakeFirst();
  if (count > max)
    throw tooOften(`Too many sign-in attempts. Try again ${window === DAY ? 'tomorrow' : 'in an hour'}`);
}

const hashOf = (ctx, identity, code) => signature(ctx.secret, 'code', identity, code);

export async function requestCode(ctx, { identity }, address) {
  const { db, now, sender } = ctx;
  const isEmail = identity.includes('@');
  if (!sender.channels[isEmail ? 'email' : 'phone']) {
    throw invalid({
      identity: `This server sends codes only ${isEmail ? 'by SMS. Enter a mobile number' : 'by e-mail. Enter an e-mail'}`,
    });
  }
  await countAttempt(ctx, 'addressCodes', address);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = { hash: hashOf(ctx, identity, code), tries: 0, sentAt: now };
  await db.transaction().execute(async (transaction) => {
    const stored = await transaction
      .insertInto('signInCodes')
      .values({ identity, ...fresh })
      .onConflict((clash) =>
        clash
          .column('identity')
          .doUpdateSet(fresh)
          .where('signInCodes.sentAt', '<=', now - RESEND_AFTER),
      )
      .returning('identity')
      .executeTakeFirst();
    if (!stored) throw tooOften('A code was just sent. Wait 30 seconds before asking for another');
    for (const limit of ['codesAnHour', 'codesADay'])
      await countAttempt({ ...ctx, db: transaction }, limit, identity);
  });

  try {
    await sender.send(identity, code);
  } catch {
    await db
      .deleteFrom('signInCodes')
      .where('identity', '=', identity)
      .where('hash', '=', fresh.hash)
      .execute();
    throw unavailable('The code could not be sent. Try again in a moment');
  }
  return { resendAfterSeconds: RESEND_AFTER / 1000 };
}

export async function verifyCode(ctx, { identity, code }, address) {
  const { db, now } = ctx;
  await countAttempt(ctx, 'addressTries', address);
  // The try is counted before the code is compared, so parallel guesses get no extra ones.
  const sent = await db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('identity', '=', identity)
    .returningAll()
    .executeTakeFirst();
  const spent = invalid({ code: 'This code can no longer be used. Ask for a new one' });
  if (!sent || sent.tries > CODE_TRIES || toMs(sent.sentAt) + CODE_LIFE <= now) throw spent;
  if (!sameSignature(hashOf(ctx, identity, code), sent.hash))
    throw invalid({ code: 'That code is not right. Check it and try again' });

  const used = await db
    .deleteFrom('signInCodes')
    .where('identity', '=', identity)
    .where('hash', '=', sent.hash)
    .executeTakeFirst();
  if (!used.numDeletedRows) throw spent;
  return startSession(ctx, (await userFor(ctx, identity)).id);
}

/** The user who signs in with this phone or e-mail, added if this is their first time. */
export const userFor = ({ db, now }, identity) =>
  db
    .insertInto('users')
    .values({ id: randomUUID(), identity, createdAt: now })
    .onConflict((clash) => clash.column('identity').doUpdateSet({ identity }))
    .returning('id')
    .executeTakeFirst();
