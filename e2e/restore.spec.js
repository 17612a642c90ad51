import { join } from 'node:path';
import { backUp } from '../backend/operations/backups.js';
import { restore } from '../backend/operations/restore.js';
import { scratchFolder } from '../backend/testing/server-process.js';
import { draftInvoice, issueInvoice } from '../backend/testing/work.js';
import { answer, heading } from './support/billing.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field, fill, seen } from './support/jobs.js';
import { iconsLoaded } from './support/routes.js';

const PROMPT = 'Confirm your next document numbers';

test('after a restore that lost the numbers, nothing is issued until the owner confirms them', async ({
  page,
  server,
  clock,
  owner,
  open,
}) => {
  const draft = await draftInvoice(owner);
  await open('InvoiceEditor', { id: draft.id });
  const backup = await backUp(server.settings, { now: clock.now(), folder: join(scratchFolder(), 'backup') });
  expect((await issueInvoice(owner)).number).toBe('INV-2027-0001');

  await iconsLoaded(page);
  await server.stop();
  const newDisk = { dataDir: scratchFolder(), ledgerDir: scratchFolder() };
  await restore({ ...server.settings, ...newDisk }, backup, { now: clock.now() });
  await server.start(newDisk);

  await expect(button(page, PROMPT)).toBeVisible();
  await button(page, 'Issue').click();
  await expect(page.getByRole('dialog')).toContainText('confirm');
  await answer(page, 'OK');

  await button(page, PROMPT).click();
  await seen(page, 'Your data was restored from a backup');
  await button(page, 'Check and confirm').click();
  await expect(field(page, 'Next invoice')).toHaveValue('1');
  await expectAccessible(page);
  await fill(page, { 'Next invoice': '2' });
  await answer(page, 'Confirm numbers');
  await expect(button(page, 'Raise a number')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, PROMPT)).toHaveCount(0);
  await button(page, 'Issue').click();
  await expect(heading(page, 'INV-2027-0002')).toBeVisible();
});
