import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { fileForm, TINY_PNG } from '../testing/client.js';
import { onEachEngine, refused } from '../testing/harness.js';

const JPEG_START = Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex');
const TEN_MB = 10 * 1024 * 1024;

onEachEngine('Pictures', (backend) => {
  let owner;
  beforeEach(async () => {
    owner = await backend.newOwner();
  });

  it('serves a picture as what it holds, whatever its name, and only to its own business', async () => {
    const path = `/media/${(await owner.post('/media', fileForm(JPEG_START, 'photo.png'))).key}`;
    const { bytes, headers } = await owner.request('GET', path);
    assert.deepEqual(
      [bytes, headers['content-type'], headers['x-content-type-options']],
      [JPEG_START, 'image/jpeg', 'nosniff'],
    );
    await refused(401, backend.anonymous, 'GET', path);
    await refused(404, await backend.newOwner(), 'GET', path);
  });

  it('refuses whatever is not a JPEG or a PNG', async () => {
    for (const content of ['', '<svg></svg>', '%PDF-1.7\n', 'GIF89a', TINY_PNG.subarray(0, 6)])
      assert.ok((await refused(422, owner, 'POST', '/media', fileForm(content, 'photo.png'))).fields.file);
    await refused(422, owner, 'POST', '/media', {});
  });

  it('keeps the first file under a key chosen offline', async () => {
    const key = randomUUID();
    for (const content of [TINY_PNG, JPEG_START])
      assert.deepEqual(await owner.post(`/media?key=${key}`, fileForm(content)), { key });
    assert.deepEqual((await owner.request('GET', `/media/${key}`)).bytes, TINY_PNG);
  });

  it('takes 10 MB, and refuses a byte more', async () => {
    const sized = (size) => fileForm(Buffer.concat([JPEG_START], size));
    assert.ok((await owner.post('/media', sized(TEN_MB))).key);
    assert.equal((await refused(413, owner, 'POST', '/media', sized(TEN_MB + 1))).code, 'too_large');
  });
});
