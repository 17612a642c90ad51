import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, announce, runNpm } from './commands.js';

const lockedIn = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

/** npm notes what it has installed in a second lockfile, which it writes last. */
function allInstalled() {
  const record = path.join(ROOT, 'node_modules', '.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = lockedIn(record);
  return Object.entries(lockedIn(path.join(ROOT, 'package-lock.json')))
    .filter(([place, wanted]) => place.includes('node_modules/') && !wanted.optional)
    .every(([place, wanted]) => installed[place] && installed[place].version === wanted.version);
}

export async function installPackages() {
  if (allInstalled()) return;
  announce('Installing packages. The first time takes a few minutes.');
  await runNpm(['install', '--include=dev', '--no-save']);
}
