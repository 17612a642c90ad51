import { openApp } from './openApp';
import { shareText } from './share';

/** Both take a 10-digit mobile number, and reject with a message fit to show. */

export async function callNumber(phone) {
  // An iPhone asks first, and reports Cancel just as a device with no dialler reports its lack.
  if (!(await openApp(`tel:+91${phone}`))) throw new Error('The call was not started.');
}

/** Without WhatsApp, the text goes to the share sheet, so that it can be sent some other way. */
export async function openWhatsApp(phone, text) {
  const message = text ? `&text=${encodeURIComponent(text)}` : '';
  if (await openApp(`whatsapp://send?phone=91${phone}${message}`)) return;
  if (!text) throw new Error('WhatsApp is not on this phone.');
  await shareText(text);
}
