import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBackend } from '../backend/testing/harness.js';
import { simulate } from './run.js';

const FIRST = Number(process.env.FIRST_SEED ?? 1);
const COUNT = Number(process.env.SEEDS ?? 200);
/** Seeds share a backend, as businesses do, since starting one costs more than running a seed. */
const SEEDS_A_BACKEND = 50;

test(`nothing is lost, doubled or leaked in ${COUNT} seeds of work on a bad network`, async (t) => {
  const totals = {};
  const failures = [];
  for (let first = FIRST; first < FIRST + COUNT; first += SEEDS_A_BACKEND) {
    const backend = await startBackend({ checkReplies: false });
    const start = backend.clock.now();
    for (let seed = first; seed < Math.min(first + SEEDS_A_BACKEND, FIRST + COUNT); seed += 1) {
      // Each seed starts alike, so that one can be run again alone.
      backend.clock.set(start);
      await backend.db.deleteFrom('attempts').execute();
      const counts = await simulate(backend, seed).catch(
        (error) => void failures.push(`Seed ${seed}: ${error.stack}`),
      );
      for (const [name, count] of Object.entries(counts ?? {})) totals[name] = (totals[name] ?? 0) + count;
    }
    await backend.close();
  }
  t.diagnostic(JSON.stringify(totals));
  assert.ok(failures.length === 0, failures.join('\n\n'));
  assert.ok(totals.applied > 0);
});
