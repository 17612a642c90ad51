import { normalizePhone } from '../phone.js';
import { anyWord, aroundMatch, valuesOf } from './message.js';

const NUMBER =
  /(?<![\d#]|[a-z\d]{2}\/(?!91|\d{10}\b))(?:\(?\+? ?(?:00)?91\)?[ -]{0,3}|0 ?)?[6-9](?:[ .-]?\d){9}(?!\d|@)/gi;
// An STD code set apart from the rest: these look like mobiles in Bengaluru, Ahmedabad and elsewhere.
const LANDLINE = /^(?:0|\+91[ -]?)(?:(?:79|80)[ -]\d{4}[ -]?\d{4}|\d{3}[ -][2-4]\d{6})$/;
const PORTAL_NUMBERS = ['8888888888', '9696969696'];
const NOT_THEIRS = anyWord(
  `help ?line, help ?desk, support, customer care, care, toll.?free, assistance, help, queries, unsubscribe,
  call us, contact us, reach us, account manager, relationship manager, missed call to, order, id, ref, invoice, a/c,
  account, awb, tracking, docket, lr, pnr, otp, txn, utr, rs, inr, budget, landline, fax, old, purana, driver, not on,
  don'?t call, do not call`,
);
const OUT_OF_USE =
  /^ ?(?:is |wala |number )*(?:not working|switched off|band|closed|no longer|is wrong|mat )/i;
const SECOND_BEST = anyWord(
  'alt, alternate, alternative, secondary, other, wife, husband, brother, father, office, receiver, consignee',
);

/** Every number in the text that could be a customer's mobile, as regular-expression matches. */
export const findPhones = (text) =>
  [...text.matchAll(NUMBER)].filter((match) => {
    const phone = normalizePhone(match[0]);
    const { before, after } = aroundMatch(match);
    return (
      phone &&
      !PORTAL_NUMBERS.includes(phone) &&
      !LANDLINE.test(match[0].trim()) &&
      !/(?:\+91[ -]?\d|1800[ -]?|\d{3}-)$/.test(before) &&
      !NOT_THEIRS.test(
        before
          .split(/\d{5}/)
          .pop()
          .split(' ')
          .slice(-6)
          .join(' ')
          .replace(/need help|please help/i, ''),
      ) &&
      !OUT_OF_USE.test(after)
    );
  });

export function readPhone(message) {
  const inText = findPhones(message.text);
  const [first] = [
    ...valuesOf(message, 'phone')
      .flatMap(findPhones)
      .filter((own) => inText.some((match) => match[0].trim() === own[0].trim())),
    ...inText.filter((match) => !SECOND_BEST.test(aroundMatch(match).before)),
    ...message.senders.flatMap(findPhones),
    ...inText,
  ];
  return first && normalizePhone(first[0]);
}

const EMAIL = /(?<![\w.+-])[\w.+-]{1,64}@[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){0,4}\.[a-z]{2,12}/gi;
const MACHINE_ADDRESS =
  /^(?:no-?reply|do-?not-?reply|support|help|care|customercare|leads?|alerts?|notifications?|mailer|wordpress|forms?|webmaster)\b|@.*(?:justdial|sulekha|indiamart|facebook|packers|movers|relocation)/i;

export const isCustomerEmail = (address) => !MACHINE_ADDRESS.test(address);

export function readEmail(message) {
  // The "To:" of an e-mail is the business itself.
  const others = message.lines.filter((line) => line.kind !== 'to' && !/^b?cc:/i.test(line.text));
  return [...valuesOf(message, 'email'), ...others.map((line) => line.text)]
    .flatMap((text) => text.match(EMAIL) ?? [])
    .find(isCustomerEmail)
    ?.toLowerCase();
}
