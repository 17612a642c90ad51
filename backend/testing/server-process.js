import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { fetching } from './client.js';
import { peopleOn } from './people.js';

const OWN_COMMAND = fileURLToPath(new URL('../../bin/bilty.js', import.meta.url));

const scratchFolders = [];
const children = new Set();
process.on('exit', () => {
  for (const child of children) child.kill('SIGKILL');
  for (const folder of scratchFolders) rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
});

/** An empty folder that is removed when the process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'bilty-test-'));
  scratchFolders.push(folder);
  return folder;
}

/** Runs `bilty` with these settings and none of the caller's: `{child, output(), printed(pattern), ended}`. */
export function bilty(args, settings, command = OWN_COMMAND) {
  const child = spawn(process.execPath, [command, ...args], { env: { PORT: '0', ...settings } });
  children.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      child.emit('output');
    });
  }
  const ended = once(child, 'close').then(([code]) => {
    children.delete(child);
    return { code, output };
  });
  async function printed(pattern) {
    while (!pattern.test(output)) {
      const { code } = await Promise.race([once(child, 'output'), ended]);
      if (code !== undefined && !pattern.test(output)) throw new Error(`bilty ended early:\n${output}`);
    }
    return pattern.exec(output);
  }
  return { child, output: () => output, printed, ended };
}

/** `bilty serve` in a process of its own, with people who read their sign-in codes from its console. */
export async function serveInProcess(settings, command) {
  const running = bilty(['serve'], settings, command);
  const [, url] = await running.printed(/running at (\S+)\n/);
  const codeFor = async (identity) =>
    (await running.printed(new RegExp(`.*Sign-in code for ${identity}: (\\d{6})`, 's')))[1];
  function stop(signal = 'SIGTERM') {
    running.child.kill(signal);
    return running.ended;
  }
  return { ...running, url, codeFor, stop, ...peopleOn(fetching(url), codeFor) };
}
