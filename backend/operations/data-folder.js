import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../core/sqlite.js';
import { mediaFolder } from '../core/media-store.js';

/** A data folder is a SQLite file with its media beside it. A backup is such a folder too. */

export const makeFolder = (folder) => mkdir(folder, { recursive: true, mode: 0o700 });
export const remove = (path) => rm(path, { recursive: true, force: true });

const databaseFiles = (folder) => ['', '-wal', '-shm'].map((suffix) => sqliteFile(folder) + suffix);

export function requireDatabase(folder) {
  if (!existsSync(sqliteFile(folder))) throw new Error(`There is no Bilty database in ${folder}.`);
}

/** A server holds a shared lock on the file for as long as it runs. A damaged file is nobody's. */
export function requireStopped(folder) {
  if (!existsSync(sqliteFile(folder))) return;
  const sqlite = new Sqlite(sqliteFile(folder), { timeout: 0 });
  try {
    sqlite.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') throw new Error(`Bilty is running on ${folder}. Stop it first.`);
  } finally {
    sqlite.close();
  }
}

/** Pictures never change, so on one disk every backup shares a single copy of each. */
async function copyMedia(from, to) {
  if (!existsSync(mediaFolder(from))) return;
  for (const business of await readdir(mediaFolder(from))) {
    const [source, target] = [from, to].map((folder) => join(mediaFolder(folder), business));
    await makeFolder(target);
    for (const key of await readdir(source)) {
      const pair = [join(source, key), join(target, key)];
      await link(...pair).catch(() => copyFile(...pair));
    }
  }
}

/** Copies a folder that is in use, some pages at a time, while the server goes on writing. */
export async function snapshotFolder(from, to) {
  const sqlite = new Sqlite(sqliteFile(from), { fileMustExist: true });
  try {
    // An open read keeps one view of the data; without it, every write would start the copy again.
    sqlite.exec('begin; select 1 from sqlite_schema');
    await sqlite.backup(sqliteFile(to));
  } finally {
    sqlite.close();
  }
  // After the rows, so that every picture they name is already there.
  await copyMedia(from, to);
}

/** Copies a folder that nobody has open, byte for byte, which works on a damaged one too. */
export async function copyFolder(from, to) {
  await makeFolder(to);
  const targets = databaseFiles(to);
  for (const [index, file] of databaseFiles(from).entries())
    if (existsSync(file)) await copyFile(file, targets[index]);
  await copyMedia(from, to);
}

export async function emptyFolder(folder) {
  for (const path of [...databaseFiles(folder), mediaFolder(folder)]) await remove(path);
}

export function requireSound(folder) {
  const sqlite = new Sqlite(sqliteFile(folder));
  try {
    const verdict = sqlite.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(verdict);
    sqlite.exec('select 1 from migrations');
  } catch (error) {
    throw new Error(`This backup is damaged, so nothing was changed (${error.message}).`);
  } finally {
    sqlite.close();
  }
}
