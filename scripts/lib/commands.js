import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, constants } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// These scripts run before anything is installed, so they import only Node's own modules.

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = path.join(ROOT, 'mobile');

export const announce = (step) => console.error(`\n> ${step}`);

/** Ends a script with a sentence and no stack trace. */
export class Stop extends Error {}

/** Runs a program on this terminal, and rejects unless it succeeds. */
export async function run(command, args, { cwd = ROOT, env, name = command, ...options } = {}) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit', ...options });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) throw new Stop(`${name} failed (${signal ?? `exit code ${code}`}).`);
}

/** Runs an installed package's command with this Node, which needs no shell on any system. */
export function runPackage(name, args, options) {
  const require = createRequire(path.join(MOBILE, 'package.json'));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  const entry = path.join(path.dirname(manifest), typeof bin === 'string' ? bin : Object.values(bin)[0]);
  return run(process.execPath, [entry, ...args], { name, ...options });
}

// On Windows npm is a batch file, which only a shell can start.
export const runNpm = (args, options) =>
  run('npm', args, { shell: process.platform === 'win32', ...options });

export const runExpo = (args, { env, ...options } = {}) =>
  runPackage('expo', args, {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });

function isExecutable(file) {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** The full path of the first of these programs that is on PATH. */
export function findProgram(...names) {
  const folders = process.env.PATH.split(path.delimiter);
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(isExecutable);
}

export async function script(steps) {
  try {
    await steps();
  } catch (error) {
    console.error(error instanceof Stop ? `\n${error.message}` : error);
    process.exitCode = 1;
  }
}
