import { splitList } from '../cities.js';

export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_COLUMNS = 200;
export const FILE_TOO_LARGE = 'A file can hold 50,000 rows and 10 MB at most. Split it and import each part';

const field = (label, headings) => ({ label, headings: splitList(headings) });

/** What a column can hold, with the headings that mean it, the surest first. */
export const IMPORT_FIELDS = {
  phone: field(
    'Mobile',
    `mobile, mobile 1, phone, phone 1, mob, ph, contact, cell, whatsapp, telephone, tel, मोबाइल, फोन`,
  ),
  name: field(
    'Name',
    `name, full name, contact name, contact person, party name, first name, customer, client, caller, party, naam, नाम`,
  ),
  fromCity: field(
    'From',
    `from, from city, moving from, shifting from, move from, origin, origin city, source city, pickup city,
    pickup, pickup location, from location, current city, city`,
  ),
  toCity: field(
    'To',
    `to, to city, moving to, shifting to, move to, destination, destination city, drop city, drop, drop location,
    to location, delivery city`,
  ),
  moveDate: field(
    'Move date',
    `move date, moving date, shifting date, shift date, date of move, date of moving, date of shifting,
    relocation date, pickup date, moving on, preferred date, date`,
  ),
  goodsType: field(
    'Goods',
    'goods, goods type, type of goods, move type, move size, home size, size, bhk, requirement, items, material',
  ),
  source: field('Source', 'source, lead source, enquiry source, portal, platform, channel'),
  receivedDate: field(
    'Received',
    `received, received date, received on, received at, date received, enquiry date, inquiry date, lead date,
    date of enquiry, query time, call date, created, created at, created on, created time, date time, date and time, timestamp, date`,
  ),
  altPhone: field(
    'Second phone',
    'alternate, alternate mobile, alternate phone, alt mobile, alt phone, mobile 2, phone 2, second phone, phone',
  ),
  email: field('E-mail', 'email, email id, email address, mail, mail id'),
  hasVehicle: field('Vehicle', 'vehicle, has vehicle, car, car bike'),
  pickupAddress: field('Pickup address', 'pickup address, from address, address'),
  dropAddress: field('Drop address', 'drop address, to address, delivery address, destination address'),
  note: field(
    'Note',
    'note, notes, remark, remarks, comment, comments, message, query message, details, description, requirement',
  ),
};

const headingKey = (text) =>
  text
    .toLowerCase()
    .replace(/\([^()]*\)/g, '')
    .replace(/[^a-z\d\u0900-\u097f]/g, '')
    .replace(/^(?:customers?|client|caller|sender|your)(?=.{3})|(?<=.{2})(?:number|num|no)$/g, '');

const KEYS = Object.entries(IMPORT_FIELDS).map(([name, { headings }]) => [name, headings.map(headingKey)]);

/** `{field: column index}` for the headings that are understood. A column serves one field. */
export function matchColumns(headings) {
  const keys = headings.map((heading) => headingKey(heading.slice(0, 80)));
  const columns = {};
  for (const [name, wanted] of KEYS) {
    const index = wanted.map((key) => keys.indexOf(key)).find((found) => found >= 0);
    if (index === undefined) continue;
    columns[name] = index;
    keys[index] = null;
  }
  return columns;
}
