import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

/** The installation's secret: made at first start, and kept in the database so that processes share it. */
export async function loadSecret(db) {
  await db
    .insertInto('secrets')
    .values({ name: 'signing', value: randomBytes(32).toString('base64url') })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return (
    await db.selectFrom('secrets').select('value').where('name', '=', 'signing').executeTakeFirstOrThrow()
  ).value;
}

export const signature = (secret, ...parts) =>
  createHmac('sha256', secret).update(parts.join('\n')).digest('base64url');

export function sameSignature(given, expected) {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}
