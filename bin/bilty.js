#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { program } from 'commander';
import { exitWith } from '../backend/operations/console.js';

const { description, version } = JSON.parse(
  readFileSync(new URL('../package.json', import.meta.url), 'utf8'),
);

// Each command loads its own code, or `serve` would hold a second copy beside its thread's.
const settings = async () => (await import('../backend/core/settings.js')).readSettings(process.env);

function listUnder(heading, names) {
  if (names.length) console.log([heading, ...names].join('\n  '));
}

program
  .name('bilty')
  .description(description)
  .version(version)
  .showHelpAfterError()
  .addHelpText(
    'after',
    '\nSettings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL and those in docs/hosting.md.',
  );

program
  .command('serve')
  .description('run the API and the browser app')
  .action(() => import('../backend/server.js'));

program
  .command('backup')
  .description('copy the database and the media, also while the server runs')
  .argument('[folder]', 'a new folder; by default one beside the daily backups, kept 21 days')
  .action(async (folder) => {
    const { backUp } = await import('../backend/operations/backups.js');
    console.log(
      `Backed up to ${await backUp(await settings(), { now: Date.now(), folder: folder && resolve(folder) })}`,
    );
  });

program
  .command('restore')
  .description("replace all data with a backup's; stop the server first")
  .argument('<folder>', 'the backup')
  .option(
    '--confirm-numbers',
    'have every owner confirm the next document numbers, if the ledger may be behind',
  )
  .action(async (folder, { confirmNumbers }) => {
    const { restore } = await import('../backend/operations/restore.js');
    const { replaced, unconfirmed, staffInDoubt } = await restore(await settings(), resolve(folder), {
      now: Date.now(),
      confirmNumbers,
    });
    console.log(`Restored from ${resolve(folder)}`);
    if (replaced) console.log(`What it replaced is kept for 21 days in ${replaced}`);
    listUnder(
      'The ledger cannot say what these businesses issued or deleted after the backup.\n' +
        'Each owner must confirm the next numbers in Business profile, check Staff, and repeat any deletion:',
      unconfirmed,
    );
    listUnder(
      'A later change of staff could not be repeated. The owners of these businesses must check Staff:',
      staffInDoubt,
    );
  });

program
  .command('move-to-postgres')
  .description(
    'move the SQLite data in DATA_DIR into the empty database at DATABASE_URL; stop the server first',
  )
  .action(async () => {
    const { moveToPostgres } = await import('../backend/operations/move.js');
    const kept = await moveToPostgres(await settings(), { now: Date.now() });
    console.log('Moved to PostgreSQL. Keep DATABASE_URL set from now on.');
    console.log(`The SQLite data is kept for 21 days in ${kept}`);
  });

await program.parseAsync().catch(exitWith);
