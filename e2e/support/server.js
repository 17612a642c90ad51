import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '../../backend/core/settings.js';
import { startServer } from '../../backend/operations/serve.js';
import { fetching } from '../../backend/testing/client.js';
import { peopleOn } from '../../backend/testing/people.js';

/** The real server on a free port, with a data folder of its own and its sign-in codes captured. */
export async function startTestServer(clock) {
  const dataDir = await mkdtemp(join(tmpdir(), 'bilty-e2e-'));
  const settings = readSettings({ PORT: '0', DATA_DIR: dataDir, WEB_DIR: process.env.WEB_DIR });
  const codes = new Map();
  const channels = { phone: true, email: true };
  const sender = { channels, send: async (identity, code) => void codes.set(identity, code) };

  let running;
  async function start() {
    running = await startServer(settings, { clock, sender, checkReplies: true });
    settings.port = running.port;
  }
  async function stop() {
    await running?.stop();
    running = null;
  }
  await start();

  const url = `http://127.0.0.1:${settings.port}`;
  return {
    url,
    dataDir,
    codes,
    channels,
    start,
    stop,
    restart: () => stop().then(start),
    discard: () => stop().then(() => rm(dataDir, { recursive: true })),
    ...peopleOn(fetching(url), (identity) => codes.get(identity)),
  };
}
