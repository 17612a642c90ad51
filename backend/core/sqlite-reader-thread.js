import { parentPort, workerData as file } from 'node:worker_threads';
import { connectSqlite } from './sqlite-connection.js';

// Its reads are passes over an index, which the system's own cache serves nearly as fast as a larger one here.
const sqlite = connectSqlite(file, ['query_only = ON', 'cache_size = -1000']);

parentPort.on('message', ({ sql, parameters }) => {
  try {
    parentPort.postMessage({ rows: sqlite.prepare(sql).all(parameters) });
  } catch ({ message, code }) {
    parentPort.postMessage({ failure: { message, code } });
  }
});
