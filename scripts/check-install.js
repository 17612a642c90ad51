import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { bilty, scratchFolder, serveInProcess } from '../backend/testing/server-process.js';
import { issueBilty, issueInvoice, issueReceipt, winJob } from '../backend/testing/work.js';
import { signInThroughScreen } from '../e2e/support/sign-in.js';
import config from '../playwright.config.js';
import { ROOT, announce, runNpm, script } from './lib/commands.js';

async function packed() {
  const folder = scratchFolder();
  await runNpm(['pack', '--loglevel=warn', '--pack-destination', folder]);
  return path.join(folder, readdirSync(folder)[0]);
}

async function takeAMoveToPaid(server) {
  const owner = await server.newOwner();
  const job = await winJob(owner);
  await issueBilty(owner, { jobId: job.id });
  const invoice = await issueInvoice(owner, { jobId: job.id });
  await issueReceipt(owner, invoice, invoice.total);
  assert.equal((await owner.get(`/invoices/${invoice.id}`)).status, 'paid');
  return owner;
}

async function openInBrowser(server, owner) {
  const browser = await chromium.launch(config.use.launchOptions);
  try {
    const page = await browser.newPage({ baseURL: server.url });
    await signInThroughScreen(page, owner.identity, server.codeFor);
    await page.getByRole('tab', { name: 'Customers' }).click();
    const [customer] = (await owner.get('/customers')).items;
    await page.getByText(customer.name).filter({ visible: true }).first().waitFor();
  } finally {
    await browser.close();
  }
}

// Installs Bilty outside the checkout, from `npm pack` or with --git from the last commit, and uses it.
await script(async () => {
  const { git } = parseArgs({ options: { git: { type: 'boolean' } } }).values;
  const source = git ? `git+${pathToFileURL(ROOT)}` : await packed();
  const home = scratchFolder();
  announce(`Installing ${source}`);
  await runNpm(['install', '--prefix', home, source], { cwd: home });

  const command = path.join(home, 'node_modules', '.bin', 'bilty');
  const settings = { DATA_DIR: path.join(home, 'data') };
  const server = await serveInProcess(settings, command);
  try {
    await openInBrowser(server, await takeAMoveToPaid(server));
    const backup = await bilty(['backup'], settings, command).ended;
    assert.equal(backup.code, 0, backup.output);
  } finally {
    await server.stop();
  }
  console.log('The installed bilty took a move to a paid invoice, served the browser app and made a backup.');
});
