import assert from 'node:assert/strict';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { test } from 'node:test';
import { Worker } from 'node:worker_threads';

const FIRST = Number(process.env.FIRST_SEED ?? 1);
const COUNT = Number(process.env.SEEDS ?? 200);
const BATCH = 100;
const WORKERS = Math.ceil(availableParallelism() / 2);

test(`nothing is lost, doubled or leaked in ${COUNT} seeds of work on a bad network`, async (t) => {
  const seeds = Array.from({ length: COUNT }, (_seed, index) => FIRST + index);
  const results = [];
  async function runBatches() {
    while (seeds.length > 0) {
      const worker = new Worker(new URL('batch.js', import.meta.url), { workerData: seeds.splice(0, BATCH) });
      const [batch] = await once(worker, 'message');
      results.push(...batch);
    }
  }
  await Promise.all(Array.from({ length: WORKERS }, runBatches));

  const totals = {};
  for (const [name, count] of results.flatMap(({ counts = {} }) => Object.entries(counts))) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  t.diagnostic(JSON.stringify(totals));
  const failures = results.flatMap(({ failure }) => failure ?? []);
  assert.ok(failures.length === 0, failures.join('\n\n'));
  assert.ok(totals.applied > 0);
});
