import { z } from 'zod';
import { id } from '#domain/schemas/fields.js';
import { readMedia, storeMedia } from '../services/media.js';
import { uploadedFile } from './support/upload.js';

export default async function mediaRoutes(app) {
  const upload = {
    tags: ['media'],
    summary: 'Upload a JPEG or PNG of 10 MB at most, as the multipart field "file"',
    querystring: z.object({ key: id.optional() }),
    response: { 200: z.object({ key: z.string() }) },
  };
  app.post('/media', { schema: upload }, async (request) =>
    storeMedia(request.ctx, (await uploadedFile(request)).bytes, request.query.key),
  );

  const download = { tags: ['media'], summary: 'Download a picture', params: z.object({ key: id }) };
  app.get('/media/:key', { schema: download }, async ({ ctx, params }, reply) => {
    const { type, bytes } = await readMedia(ctx, params.key);
    return reply.type(type).send(bytes);
  });
}
