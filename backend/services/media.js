import { randomUUID } from 'node:crypto';
import { fileTypeFromBuffer } from 'file-type';
import { invalid, notFound } from '../core/errors.js';
import { rowsOf } from '../core/where.js';
import { unchanged, write } from '../core/write.js';

const PICTURE_TYPES = ['image/jpeg', 'image/png'];

const findMedia = (ctx, key) => rowsOf(ctx, 'media').select('type').where('key', '=', key).executeTakeFirst();

/** A key keeps its first file for ever, which is what lets an issued document freeze a logo by key. */
export async function storeMedia(ctx, bytes, key = randomUUID()) {
  // A truncated file can end the detection early; it is no picture either way.
  const type = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime;
  if (!PICTURE_TYPES.includes(type)) throw invalid({ file: 'Send a JPEG or PNG picture' });
  return write(ctx, async (tx) => {
    if (await findMedia(tx, key)) return unchanged({ key });
    await tx.db
      .insertInto('media')
      .values({ businessId: tx.business.id, key, type, size: bytes.length, createdAt: tx.now })
      .execute();
    await tx.media.put(tx, key, bytes);
    return { key };
  });
}

export async function readMedia(ctx, key) {
  const row = await findMedia(ctx, key);
  if (!row) throw notFound('picture');
  return { type: row.type, bytes: await ctx.media.get(ctx, key) };
}

/** Refuses keys that are not this business's uploads. Empty entries are passed over. */
export async function requireMedia(tx, keys) {
  for (const key of keys) if (key && !(await findMedia(tx, key))) throw notFound('picture');
}
