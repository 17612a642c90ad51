import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { startServer } from '../operations/serve.js';
import { readSettings } from './settings.js';

test("a link to one of the app's screens gets the compressed page, and the server warns of nothing", async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'bilty-web-'));
  const page = '<p>Bilty</p>'.repeat(1000);
  await writeFile(join(folder, 'index.html'), page);
  const settings = readSettings({ DATA_DIR: join(folder, 'data'), WEB_DIR: folder });
  const server = await startServer({ ...settings, host: '127.0.0.1', port: 0 });
  t.after(() => server.stop().then(() => rm(folder, { recursive: true })));
  const warn = t.mock.method(process, 'emitWarning');

  const response = await fetch(`http://127.0.0.1:${server.port}/app/quotation-editor?x=1`);

  assert.equal(response.headers.get('content-encoding'), 'gzip');
  assert.equal(await response.text(), page);
  assert.equal(warn.mock.callCount(), 0);
});
