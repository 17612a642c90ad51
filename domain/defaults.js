/** What a new business starts with. The owner can change all of it but the goods types. */

export const DEFAULT_SAC = '996511';
export const QUOTATION_VALID_DAYS = 7;

/** Only a registered business may collect GST. */
export const defaultTaxPct = (gstin) => (gstin ? 18 : 0);

export const DEFAULT_SOURCES = [
  'Justdial',
  'Google',
  'Referral',
  'IndiaMART',
  'Sulekha',
  'WhatsApp',
  'Website',
  'Facebook',
  'Walk-in',
  'Repeat customer',
];

export const GOODS_TYPES = [
  '1 BHK',
  '2 BHK',
  '3 BHK',
  'Office',
  'Part load',
  '1 RK',
  '4 BHK',
  'Villa',
  'Household',
  'Few items',
  'Full load',
  'Commercial goods',
  'Car',
  'Bike',
];

export const DEFAULT_TEMPLATES = [
  {
    name: 'First reply',
    text: 'Namaste {name}, this is {me} from {business}. Thank you for your enquiry. When is a good time to call you about your move?',
  },
  {
    name: 'Could not reach you',
    text: 'Namaste {name}, {me} from {business} here. I tried to call you about your move. Please call or reply when you are free.',
  },
  {
    name: 'Ask for a survey',
    text: 'Namaste {name}, may we visit to see what is to be moved? It takes about 20 minutes and lets us quote a firm price. {me}, {business}',
  },
  {
    name: 'Quotation follow-up',
    text: 'Namaste {name}, did you get a chance to look at our quotation? I am happy to answer any question. {me}, {business}',
  },
];

/** A source as the business spells it, so that "justdial" and "Just Dial" count with "Justdial". */
export function usualSource(text, sources) {
  const key = (source) => source.toLowerCase().replace(/[\s.-]/g, '');
  return text && (sources.find((source) => key(source) === key(text)) ?? text);
}
