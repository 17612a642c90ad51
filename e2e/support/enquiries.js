import { addCustomer, addEnquiry } from '../../backend/testing/work.js';
import { button } from './jobs.js';

let serial = 0;

/** An enquiry from a new customer of this name. */
export async function addCaller(
  api,
  name,
  { phone = `9000001${String(++serial).padStart(3, '0')}`, ...fields } = {},
) {
  const customer = await addCustomer(api, { name, phone });
  return addEnquiry(api, { customerId: customer.id, ...fields });
}

export const plan = (api, enquiry, at, type = 'followup') =>
  api.add('/schedule-items', { enquiryId: enquiry.id, type, at });

export const itemsOf = async (api, path) => (await api.get(path)).items;

export const openEnquiries = (page) => page.getByRole('tab', { name: 'Enquiries' }).click();

export const card = (page, name) => button(page, new RegExp(`^${name}`));

/** Keeps the links that would leave for the dialler or WhatsApp. Resolves to a function that reads them. */
export async function catchHandOvers(page) {
  await page.evaluate(() => {
    globalThis.handOvers = [];
    document.addEventListener('click', (event) => {
      if (!event.target.href) return;
      event.preventDefault();
      globalThis.handOvers.push(event.target.href);
    });
  });
  return () => page.evaluate(() => globalThis.handOvers);
}

/** Resolves to a function that reads how many times the screen has been tapped since. */
export async function countTaps(page) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    document.addEventListener('pointerdown', () => (globalThis.taps += 1), true);
  });
  return () => page.evaluate(() => globalThis.taps);
}
