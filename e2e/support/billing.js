import { expect } from '@playwright/test';
import { button, fill } from './jobs.js';

/** Types `[description, quantity, rate]` lines into an editor that has one empty line. */
export async function typeLines(page, lines) {
  for (const [index, [desc, qty, rate]] of lines.entries()) {
    if (index > 0) await button(page, 'Add line').click();
    const line = `line ${index + 1}`;
    await fill(page, { [`Description, ${line}`]: desc, [`Quantity, ${line}`]: qty, [`Rate, ${line}`]: rate });
  }
}

export const expectTotal = (page, total) =>
  expect(page.getByRole('status', { name: /^Total/ })).toHaveAccessibleName(`Total ${total}`);

/** The text beside a label in a list of facts. */
export const fact = (page, label) =>
  page
    .getByText(label, { exact: true })
    .filter({ visible: true })
    .first()
    .locator('xpath=following-sibling::*');

export const answer = (page, name) => button(page.getByRole('dialog'), name).click();

export async function fromMenu(page, name) {
  await button(page, 'More actions').click();
  await answer(page, name);
}

/** Voids an invoice or cancels a receipt. */
export async function withdraw(page, action, reason) {
  await fromMenu(page, action);
  await fill(page, { Reason: reason });
  await answer(page, action);
}

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
