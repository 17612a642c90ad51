import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { parentPort, workerData } from 'node:worker_threads';
import { startBackend } from '../backend/testing/harness.js';
import { chanceFrom } from '../demo/chance.js';
import { simulate } from './run.js';

/** Ids decide the order of lists and the number of storage writes, so the server's follow the seed too. */
function fixServerIds(seed) {
  const chance = chanceFrom(`server ${seed}`);
  crypto.randomUUID = () => chance.id();
  syncBuiltinESMExports();
}

/** A worker that runs its seeds on one backend, since starting one costs more than running a seed. */
const backend = await startBackend({ checkReplies: false, logger: { level: 'error' } });
const start = backend.clock.now();
const results = [];
for (const seed of workerData) {
  // Each seed starts alike, so that one can be run again alone.
  backend.clock.set(start);
  fixServerIds(seed);
  await backend.db.deleteFrom('attempts').execute();
  results.push(
    await simulate(backend, seed).then(
      (counts) => ({ counts }),
      (error) => ({ failure: `Seed ${seed}: ${error.stack}` }),
    ),
  );
}
await backend.close();
parentPort.postMessage(results);
