import { Worker } from 'node:worker_threads';
import { DummyDriver, SqliteDialect } from 'kysely';

/** Sends each query to a thread that answers them in order. The thread starts with the first. */
class ReaderDriver extends DummyDriver {
  #thread;
  #waiting = [];

  constructor(file) {
    super();
    this.file = file;
  }

  #start() {
    return new Worker(new URL('sqlite-reader-thread.js', import.meta.url), {
      workerData: this.file,
      resourceLimits: { maxYoungGenerationSizeMb: 3, maxOldGenerationSizeMb: 256 },
    })
      .on('message', (answer) => this.#waiting.shift()(answer))
      .on('error', (failure) => {
        this.#thread = undefined;
        for (const answer of this.#waiting.splice(0)) answer({ failure });
      });
  }

  async executeQuery({ sql, parameters }) {
    (this.#thread ??= this.#start()).postMessage({ sql, parameters });
    const { rows, failure } = await new Promise((answer) => this.#waiting.push(answer));
    if (failure) throw Object.assign(new Error(failure.message), { code: failure.code });
    return { rows };
  }

  async acquireConnection() {
    return this;
  }

  async destroy() {
    await this.#thread?.terminate();
  }
}

/** A dialect that only reads `file`, on a thread of its own and outside any transaction. */
export const readerDialect = (file) =>
  Object.assign(new SqliteDialect({}), { createDriver: () => new ReaderDriver(file) });
