import { expect } from '@playwright/test';

/** Screens left behind stay in the page, hidden, so only what shows counts. */
export const seen = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

export const choose = (page, group, name) =>
  page
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name, exact: true })
    .click();

/** Types each text into the field with that label. */
export async function fill(page, texts) {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

/** Opens a customer's job from the Jobs tab. */
export async function openJob(page, customerName = 'Kavita Nair') {
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await button(page, new RegExp(`^${customerName}`)).click();
}
