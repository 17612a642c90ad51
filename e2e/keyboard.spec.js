import { addJob, draftInvoice, issueInvoice } from '../backend/testing/work.js';
import { answer, fromMenu } from './support/billing.js';
import { expect, test } from './support/fixtures.js';
import { button, field, fill, openJob, seen } from './support/jobs.js';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: true });

test('a reason asked from a menu is typed at once, and Enter confirms it', async ({ page, owner, open }) => {
  await open('InvoiceEditor', { id: (await issueInvoice(owner)).id });
  await fromMenu(page, 'Void invoice');
  await expect(field(page, 'Reason')).toBeFocused();
  await page.keyboard.type('Wrong state\n');
  await seen(page, 'Voided on 6 Jan 2027: Wrong state');
});

test('Space turns a switch, and a mouse reaches every charge', async ({ page, owner, open }) => {
  await open('InvoiceEditor', { id: (await draftInvoice(owner)).id });
  await expect(button(page, /^Add /).last()).toBeInViewport({ ratio: 1 });
  const reverseCharge = page.getByRole('switch', { name: 'Reverse charge' });
  await reverseCharge.press('Space');
  await expect(reverseCharge).toBeChecked();
});

test("a tap outside a question or the browser's Back drops it", async ({ page, owner, signIn }) => {
  await addJob(owner);
  await signIn(owner);
  await openJob(page);
  const { x, y } = await button(page, 'Mark in transit').boundingBox();
  for (const leave of [
    () => page.mouse.click(20, 400),
    () => page.touchscreen.tap(x + 20, y + 20),
    () => page.goBack(),
  ]) {
    await button(page, 'Mark delivered').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await leave();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(button(page, /^Kavita Nair.*Booked/)).toBeVisible();
});

test('Escape asks before it drops what was typed in a sheet', async ({ page, open }) => {
  await open('Staff');
  await button(page, 'Invite staff').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await fill(page, { Name: 'Sunita Rane' });
  await page.keyboard.press('Escape');
  await answer(page, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Sunita Rane');
  await button(page, 'Close').click();
  await answer(page, 'Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
