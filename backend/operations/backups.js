import { existsSync } from 'node:fs';
import { readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import moment from 'moment';
import { DAY, dayOf, ist } from '#domain/days.js';
import { copyFolder, makeFolder, remove, requireDatabase, snapshotFolder } from './data-folder.js';
import { copyData, withData, withLedger } from './installation.js';

/** With 7 days of grace, this keeps a deletion complete within 30. */
const KEPT = 21 * DAY;

const STAMP = 'YYYY-MM-DD_HH.mm.ss.SSS';
const NAME = /^(?<stamp>\d{4}-\d\d-\d\d_\d\d\.\d\d\.\d\d\.\d{3})_(?<label>[a-z.-]+)$/;

const backupHome = ({ dataDir, backupDir = join(dataDir, 'backups') }) => backupDir;

/** Where a backup made now goes. The name carries its IST time, which is what its age is judged by. */
const datedFolder = (settings, now, label) =>
  join(backupHome(settings), `${ist(now).format(STAMP)}_${label}`);

async function listBackups(settings) {
  const home = backupHome(settings);
  const names = existsSync(home) ? await readdir(home) : [];
  return names
    .map((name) => NAME.exec(name))
    .filter(Boolean)
    .map(({ input, groups }) => ({
      folder: join(home, input),
      label: groups.label,
      madeAt: moment(`${groups.stamp}+05:30`, `${STAMP}Z`).valueOf(),
    }));
}

/** Fills a folder under another name, so that an interrupted backup never passes for a whole one. */
async function makeWhole(folder, fill) {
  if (existsSync(folder)) throw new Error(`${folder} exists already. Name a new folder for the backup.`);
  const unfinished = `${folder}.unfinished`;
  await remove(unfinished);
  await makeFolder(unfinished);
  try {
    await fill(unfinished);
    await rename(unfinished, folder);
  } finally {
    await remove(unfinished);
  }
  return folder;
}

/** A backup has one format whichever the engine, so either can be restored from it. */
const makeBackup = (settings, data, folder) =>
  makeWhole(folder, (dataDir) =>
    settings.databaseUrl
      ? withData({ dataDir }, (copy) => copyData(data, copy))
      : snapshotFolder(settings.dataDir, dataDir),
  );

/** Backs up now, running or not, and resolves to the folder. */
export async function backUp(settings, { now, folder = datedFolder(settings, now, 'manual') }) {
  if (!settings.databaseUrl) requireDatabase(settings.dataDir);
  return withData(settings, async (data) => {
    await withLedger(settings, (ledger) => ledger.catchUp(data.db));
    return makeBackup(settings, data, folder);
  });
}

export async function backUpDaily(settings, data, now) {
  const isToday = ({ label, madeAt }) => label === 'daily' && dayOf(madeAt) === dayOf(now);
  if (!(await listBackups(settings)).some(isToday))
    await makeBackup(settings, data, datedFolder(settings, now, 'daily'));
}

/** Keeps what is about to be replaced, as a backup that expires like the others. The server is stopped. */
export function setAside(settings, now, label) {
  const folder = datedFolder(settings, now, label);
  return settings.databaseUrl
    ? withData(settings, (data) => makeBackup(settings, data, folder))
    : makeWhole(folder, (unfinished) => copyFolder(settings.dataDir, unfinished));
}

export async function removeOldBackups(settings, now) {
  for (const { folder, madeAt } of await listBackups(settings))
    if (madeAt + KEPT <= now) await remove(folder);
}
