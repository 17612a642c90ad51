import { once } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { readSettings } from '../core/settings.js';
import { greetingFor } from './console.js';
import { startServer } from './serve.js';

// The thread that server.js starts. It sends a greeting once it listens, and stops when told to.
const settings = readSettings(process.env);
const { port, stop } = await startServer(settings);
parentPort.postMessage(greetingFor(settings, port));
await once(parentPort, 'message');
await stop();
