import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { exitWith } from './operations/console.js';

const PATIENCE = 20_000;

// Node sizes a heap by the machine's memory, and lets garbage pile up to match. Only a worker's can be set from code.
const HEAP = { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 1024 };

const thread = new Worker(new URL('operations/server-thread.js', import.meta.url), { resourceLimits: HEAP });
thread.on('error', exitWith);

async function finish() {
  console.log('Stopping once the requests in flight are answered.');
  const limit = setTimeout(() => exitWith(new Error('Stopped with requests unfinished.')), PATIENCE);
  thread.postMessage('stop');
  await once(thread, 'exit');
  clearTimeout(limit);
  console.log('Bilty has stopped.');
}

// Ctrl+C arrives twice under npm: once from the terminal, and once passed on.
let stopping;
export const stop = () => (stopping ??= finish());

const [greeting] = await once(thread, 'message');
// From here on an error is a fault, and ends the process with its stack.
thread.off('error', exitWith);
process.on('SIGINT', stop).on('SIGTERM', stop);
console.log(greeting);
