import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chmodSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder that holds PostgreSQL's server programs, or undefined when it is not installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  const folders = [
    ...process.env.PATH.split(delimiter),
    ...versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
  ];
  return folders.find((folder) => existsSync(join(folder, 'initdb')));
}

export function freePort() {
  return new Promise((resolve) => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address();
      probe.close(() => resolve(port));
    });
  });
}

/**
 * A throwaway PostgreSQL on a free loopback port: `{url, pause(), resume(), stop()}`.
 * Commits are flushed to disk only when `durable`, which timings need and tests do not.
 */
export async function startPostgres({ durable = false } = {}) {
  const home = mkdtempSync(join(tmpdir(), 'bilty-postgres-'));
  const data = join(home, 'data');
  // PostgreSQL refuses to run as root, so root runs it as nobody.
  const user = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : {};
  if (user.uid) chmodSync(home, 0o777);
  const run = (program, ...args) =>
    promisify(execFile)(join(findPostgres(), program), ['-D', data, ...args], { ...user, cwd: home });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${home} -N 300 -c fsync=${durable ? 'on' : 'off'}`;
  const resume = () => run('pg_ctl', '-w', '-l', join(home, 'log'), '-o', options, 'start');
  const pause = () => run('pg_ctl', '-w', '-m', 'fast', 'stop');
  await run('initdb', '-U', 'bilty', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await resume();
  return {
    url: `postgres://bilty@127.0.0.1:${port}/postgres`,
    pause,
    resume,
    stop: () => pause().finally(() => rmSync(home, { recursive: true, force: true })),
  };
}

/** A new, empty database on that server; resolves to its address. */
export async function createDatabase(serverUrl) {
  const name = `bilty_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}
