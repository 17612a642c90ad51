import { readEmail, readPhone } from './lead/contact.js';
import { readGoodsType, readHasVehicle } from './lead/goods.js';
import { splitMessage, textWithout } from './lead/message.js';
import { readMoveDate } from './lead/move-date.js';
import { readName } from './lead/name.js';
import { readRoute } from './lead/route.js';
import { readSource } from './lead/source.js';

/**
 * Reads a pasted message into those of `{name, phone, email, fromCity, toCity, moveDate, goodsType,
 * hasVehicle, source}` that it gives. A wrong field costs more than an empty one, so doubt leaves it out.
 */
export function readLead(text, today) {
  const message = splitMessage(text, today);
  const lead = {
    name: readName(message),
    phone: readPhone(message),
    email: readEmail(message),
    ...readRoute(message),
    moveDate: readMoveDate(message, today),
    goodsType: readGoodsType(textWithout(message, 'vehicle')),
    hasVehicle: readHasVehicle(message),
    source: readSource(message),
  };
  return Object.fromEntries(Object.entries(lead).filter(([, value]) => value !== undefined));
}
