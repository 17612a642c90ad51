import { calendar, asDay } from '../days.js';

/** Longer than any enquiry; what follows is a portal's footer or a quoted thread. */
export const MAX_LEAD_LENGTH = 5000;

/** A case-blind pattern for any of these comma-separated words or phrases, standing whole. */
export const anyWord = (list, flags = '') =>
  new RegExp(
    `(?<![a-z\\u0900-\\u0963])(?:${list.split(/,\s+/).join('|')})(?![a-z\\u0900-\\u0963])`,
    `i${flags}`,
  );

const PLACE = '(?: (?:city|location|address|place|area|point|town|station))?';

/** What a label is about. The first match wins. */
const LABELS = [
  ['subject', /^(?:subject|sub|re|fwd?)$/],
  [
    'other',
    /\b(?:alt|alternate|alternative|secondary|landline|company|business|campaign|form name|ad name|agent|executive|vendor|driver|id$(?<!mail id))/,
  ],
  ['email', /\b(?:e-?mail|mail id)\b/],
  [
    'vehicle',
    /^(?:(?:any|do you have|is there|with) (?:an? |any )?)?(?:vehicle|car|bike|two.wheeler)s?(?:[ /](?:or|car|bike|to|be|move|moved|shift|shifting|transport|included|details))*$/,
  ],
  [
    'otherDate',
    /\b(?:enquiry|inquiry|lead|query|received|submitted|submission|posted|created|call|survey|visit|delivery|follow.?up)\b.*\b(?:date|time|on|at)\b|^(?:sent|received|submitted|time|timestamp)$|^date (?:(?:&|and) time|of (?:enq|inq))/,
  ],
  [
    'moveDate',
    /\b(?:mov|shift|relocat|pick|load|pack|dispatch|prefer|expect|service|tentative|requir).*\b(?:date|on)$|^when\b|^date of|^kab\b/,
  ],
  ['date', /^(?:date|dt|tarikh|तारीख|दिनांक)$/],
  ['source', /^(?:lead |enquiry )?(?:source|platform|via|channel)$|hear about|find us/],
  [
    'from',
    new RegExp(
      `\\b(?:from|frm|origin|pick.?up|loading|kaha+n? se)${PLACE}$|^(?:source|current|present|old) (?:city|location|address|place)$|कहाँ से`,
    ),
  ],
  [
    'to',
    new RegExp(
      `\\b(?:to|destination|dest|drop(?:.?off)?|delivery|unloading|kaha+n? tak)${PLACE}$|^new (?:city|location|address)$`,
    ),
  ],
  ['city', /^(?:(?:caller|customer|user|buyer|your) )?(?:city|location|area|locality|address)$/],
  [
    'phone',
    /\b(?:mobile|mob|phone|ph|cell|tel|whatsapp|contact)(?: (?:no|number|num))?$|^(?:m|number|no)$|मोबाइल|फोन/,
  ],
  [
    'name',
    /^(?:(?:full|first|your|customer|cust|client|caller|contact|buyer|user|lead|party|sender)(?:'s)? )?(?:name|naam)$|^(?:customer|client|caller|buyer|party|contact person|नाम)$/,
  ],
  ['surname', /^(?:last name|surname)$/],
];

const INLINE_LABEL =
  /[ ,;.]+((?:(?:moving|shifting|move|relocating|pickup|drop|delivery|enquiry|lead|customer|caller|contact|company|alt|alternate|full|first|last|preferred) )?(?:name|mobile|mob|phone|ph|contact|e-?mail|from|to|pickup|drop|origin|destination|date|city|area|location|requirement|req|goods|items|type|size|vehicle|source|budget|message|remarks)(?: (?:no|number|id|city|date|location|address))?\.? ?:)/gi;
const INLINE_DASH_LABEL = /[,;] ?((?:name|mobile|mob|phone|from|to|date) ?[-=])/gi;
const LABELLED =
  /^(?:\d[.)] ?|[-•>] ?)?([^:=?\t\d]{1,60}?) ?(?:[:=?\t][-: ]*| -+ ?|- )(.*)$|^([a-z ]{2,20})-(.+)$/i;

const TIME = '\\d\\d?[:.]\\d\\d(?::\\d\\d)? ?(?:[ap]\\.?m\\.?)?';
const DATE = '(\\d\\d?)[/.-](\\d\\d?)(?:[/.-](\\d{2,4}))?';
const CHAT_LINE = new RegExp(
  `^\\[?(?:${DATE},? ${TIME}|${TIME},? ${DATE}|${TIME})(?:\\] ?| - )(?:([^:]{1,40}): ?)?(.*)$`,
  'i',
);

function kindOf(label) {
  const words = label
    .toLowerCase()
    .replace(/\(.*\)|[.#]/g, '')
    .trim();
  return LABELS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

const tidy = (text) =>
  text
    .slice(0, MAX_LEAD_LENGTH)
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - 0x966)
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufe0f*~]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[→➡➔➜⇒]|🔜|👉|(?<![-=])[-=]{1,3}>/gu, ' → ')
    .replace(/\S+/g, (word) => (word.includes('@') ? word : word.replace(/_/g, ' ')))
    .replace(/[\ud800-\udfff\u2600-\u27bf]+/g, ' ')
    .replace(/[^\S\n\t]+/g, ' ');

/** The day on a chat line. Phones set to American order are told apart by a day that is not near. */
function stampDay([first, second, year], today) {
  const fullYear = year ? `20${year.slice(-2)}` : today.slice(0, 4);
  const days = [
    [second, first],
    [first, second],
  ]
    .map(([month, day]) => calendar(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`))
    .filter((date) => date.isValid())
    .map(asDay);
  return (
    days
      .filter((day) => day <= today)
      .sort()
      .pop() ?? today
  );
}

function labelled(text) {
  const match = LABELLED.exec(text);
  const kind = match ? kindOf(match[1] ?? match[3]) : null;
  if (kind) return { kind, value: (match[2] ?? match[4]).trim(), text };
  // A form's table, copied as text, leaves each label alone on its line.
  const alone = !match && /^[a-z ]{2,20}$/i.test(text) && text.split(' ').length < 3 && kindOf(text);
  return alone ? { kind: alone, value: '', text } : { kind: null, value: text, text };
}

/**
 * A message as `{lines, senders, text}`. A line is `{kind, value, text, day}`: `kind` says what its
 * label is about, if it has one, and `day` is when it was written.
 */
export function splitMessage(message, today) {
  const lines = [];
  const senders = [];
  let day = today;
  for (const raw of tidy(message).split('\n')) {
    const chat = CHAT_LINE.exec(raw.trim());
    if (chat?.[1] ?? chat?.[4]) day = stampDay(chat[1] ? chat.slice(1, 4) : chat.slice(4, 7), today);
    if (chat?.[7]) senders.push(chat[7].trim());
    const body = (chat ? chat[8] : raw).trim();
    const { value } = labelled(body);
    const label = body.slice(0, body.length - value.length);
    const parted = label + value.replace(INLINE_LABEL, '|$1').replace(INLINE_DASH_LABEL, '|$1');
    for (const piece of parted
      .split('|')
      .map((part) => part.trim())
      .filter(Boolean)) {
      const line = { ...labelled(piece), day };
      const last = lines.at(-1);
      if (last?.kind && !last.value && !line.kind)
        Object.assign(last, { value: piece, text: `${last.text} ${piece}` });
      else lines.push(line);
    }
  }
  return { lines, senders, text: lines.map((line) => line.text).join('\n') };
}

export const valuesOf = (message, kind) =>
  message.lines.filter((line) => line.kind === kind && line.value).map((line) => line.value);

const CLAUSE_END = /[\n,;!?।]|(?<!\b(?:no|mr|mrs|dr|ph|mob|rs))\.(?!\d)| but | lekin /i;

/** The words on each side of a match, as far as its own clause goes. */
export function around(text, start, end) {
  return {
    before: text
      .slice(Math.max(0, start - 70), start)
      .split(CLAUSE_END)
      .pop(),
    after: text.slice(end, end + 70).split(CLAUSE_END)[0],
  };
}

export const aroundMatch = (match) => around(match.input, match.index, match.index + match[0].length);

export const textWithout = (message, kind) =>
  message.lines
    .filter((line) => line.kind !== kind)
    .map((line) => line.text)
    .join('\n');
