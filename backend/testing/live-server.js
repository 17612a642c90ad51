import { readSettings } from '../core/settings.js';
import { startServer } from '../operations/serve.js';
import { fetching } from './client.js';
import { peopleOn } from './people.js';
import { scratchFolder } from './server-process.js';

/**
 * The real server, upkeep and all, on a free port with a data folder of its own and its sign-in codes
 * captured. It keeps its port over a restart, and `start(changes)` changes settings first.
 */
export async function startLiveServer(clock, env) {
  const settings = readSettings({ PORT: '0', DATA_DIR: scratchFolder(), ...env });
  const codes = new Map();
  const channels = { phone: true, email: true };
  const sender = { channels, send: async (identity, code) => void codes.set(identity, code) };

  let running;
  async function start(changes) {
    running = await startServer(Object.assign(settings, changes), { clock, sender, checkReplies: true });
    settings.port = running.port;
  }
  const stop = () => running.stop();
  await start();

  const url = `http://127.0.0.1:${settings.port}`;
  // A pooled connection would outlive a restart, and fail the first request after it.
  const transport = (method, path, headers, body) =>
    fetching(url)(method, path, { connection: 'close', ...headers }, body);
  return {
    url,
    clock,
    settings,
    dataDir: settings.dataDir,
    codes,
    channels,
    start,
    stop,
    restart: () => stop().then(() => start()),
    runUpkeep: () => running.runUpkeep(),
    get db() {
      return running.db;
    },
    ...peopleOn(transport, (identity) => codes.get(identity)),
  };
}
