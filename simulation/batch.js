import { parentPort, workerData } from 'node:worker_threads';
import { startBackend } from '../backend/testing/harness.js';
import { simulate } from './run.js';

/** A worker that runs its seeds on one backend, since starting one costs more than running a seed. */
const backend = await startBackend({ checkReplies: false, logger: { level: 'error' } });
const start = backend.clock.now();
const results = [];
for (const seed of workerData) {
  // Each seed starts alike, so that one can be run again alone.
  backend.clock.set(start);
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
