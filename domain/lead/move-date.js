import { GB } from 'chrono-node/en';
import { addDays, asDay, calendar, daysBetween } from '../days.js';
import { anyWord, aroundMatch } from './message.js';

const IN_ENGLISH = Object.entries({
  'day after tomorrow': 'parso, parson, परसों, day after(?! tomorrow| \\w)',
  tomorrow: 'kal, कल, tmrw, tmr, tomm?orr?ow, tomo, 2moro',
  today: 'aaj, आज, tonight',
  'next month': 'agle mahine, अगले महीने',
  next: 'agle, अगले',
  tarikh: 'taa?ri+kh?, taa?reekh?, तारीख',
  monday: 'somvaa?r, somwaa?r, सोमवार',
  tuesday: 'mangalvaa?r, mangalwaa?r, मंगलवार',
  wednesday: 'budhvaa?r, budhwaa?r, बुधवार',
  thursday: 'guruvaa?r, guruwaa?r, गुरुवार',
  friday: 'shukravaa?r, shukrawaa?r, शुक्रवार',
  saturday: 'shanivaa?r, shaniwaa?r, शनिवार',
  sunday: 'ravivaa?r, raviwaa?r, itwaa?r, रविवार',
  jan: 'जनवरी, janvari, janwari',
  feb: 'फरवरी, फ़रवरी, farvari, farwari, febuary, feburary',
  mar: 'मार्च',
  apr: 'अप्रैल',
  may: 'मई',
  jun: 'जून',
  jul: 'जुलाई',
  aug: 'अगस्त',
  sep: 'सितंबर, सितम्बर',
  oct: 'अक्टूबर',
  nov: 'नवंबर, नवम्बर',
  dec: 'दिसंबर, दिसम्बर',
}).map(([english, words]) => [anyWord(words, 'g'), english]);

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])';
const DAY = '\\d\\d?(?: ?(?:st|nd|rd|th))?';
const NOT_A_COUNT =
  '(?! ?(?:bhk|rk|floor|flr|box|bed|ton|kg|ft|feet|km|am|pm|week|wk|lakh|k\\b|cross|main|block|phase|stage|sector|street|avenue|half|item|bike|car\\b|%))';
const YEAR = `(?:[ ,/-]{1,2}20\\d\\d(?!\\d)|(?:[/-]| ?')\\d\\d(?!\\d))?`;
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';

/** Chrono reads only these short spans, so that a budget or a flat number is never taken for a date. */
const SPAN = new RegExp(
  `(?<![a-z\\d/]|\\d[.:,])(?:${[
    '(20\\d\\d-\\d\\d-\\d\\d|\\d\\d?[/.-]\\d\\d?[/.-](?:20)?\\d\\d)(?![\\d/])',
    `(${DAY}(?: of | tarikh |[ ./-]{0,2})${MONTH}${YEAR}|${MONTH}[ .-]{0,2}(?:the )?${DAY}(?![a-z\\d])${NOT_A_COUNT}${YEAR})`,
    `(\\d\\d?/\\d\\d?)(?![\\d/])${NOT_A_COUNT}`,
    `(\\d\\d?)(?:st|nd|rd|th| tarikh| ko\\b| को)(?![a-z])${NOT_A_COUNT}`,
    `(day after tomorrow|tomorrow|today|(?:in|after) \\d\\d? days|(?:(?:this|coming|next|last) )?${WEEKDAY})\\b`,
  ].join('|')})`,
  'gi',
);

const OTHER_EVENT = anyWord(
  `call, called, calling, phone, baat, contact, reply, revert, survey, visit, inspection, inspect, dekhne, dekh, come and see, quote, quotation,
  estimate, rates?, spoke, talked, told, confirm, bata\\w*, joining, join, received, submitted, posted, sent, enquired, wrote,
  valid, expires?, offer, delivered, delivery, deliver, reach, due, paid, lease, agreement, born, available, free, कॉल, बात`,
  'g',
);
const MOVE_EVENT = anyWord(
  `mov(?:e|ing), shift\\w*, relocat\\w*, pick ?up, pack(?:ing)?, load(?:ing)?, dispatch, transport, send, bhej\\w*, vacat\\w*, nikal\\w*,
  date, bhk, for, to, se, शिफ्ट, भेजना`,
  'g',
);
const VAGUE_BEFORE =
  /(?:\b(?:after|before|between|post|not|not on|instead of|till|until|week of|end of|earlier|was)|(?:\d(?:st|nd|rd|th)?|day|[a-z]{3} \d\d?) ?(?:-|or|ya|and|to|\/)) ?(?:the )?$/i;
const VAGUE_AFTER =
  /^ ?(?:(?:-|or|ya|and|to|se|\/) ?(?:\d\d?(?:st|nd|rd|th|\b(?![ :.]?(?:bhk|rk|\d|am|pm)))|\w+day)|ke baad|k baad|ke bad|se pehle|onwards?|(?:ko )?nahi|के बाद)/i;
const CHANGED =
  /\b(?:changed?|postponed?|preponed?|rescheduled?|instead|actually|sorry|correction|now|make it)\b/i;
const FURTHEST_DAYS = 300;

function readWithChrono(span, base) {
  const [year, month, day] = base.split('-').map(Number);
  // Chrono works on the machine's clock, so a local noon goes in and calendar parts come out.
  const [result] = GB.parse(span, new Date(year, month - 1, day, 12), { forwardDate: true });
  if (!result?.start.isCertain('day') && !result?.start.isCertain('weekday')) return null;
  const part = (name) => String(result.start.get(name)).padStart(2, '0');
  return `${part('year')}-${part('month')}-${part('day')}`;
}

/** "On the 15th": the next one, or the one in the month that the line speaks of. */
function dayOfMonth(number, line, base) {
  const month = new RegExp(`\\b(?!may)${MONTH}`, 'i').exec(line)?.[0];
  if (month) return readWithChrono(`${number} ${month}`, base);
  const date = calendar(base);
  if (/next month/i.test(line) || number < date.date()) date.add(1, 'month');
  return number >= 1 && number <= date.daysInMonth() ? asDay(date.date(number)) : null;
}

function relativeDay(words, base) {
  if (/^last/i.test(words)) return null;
  if (/^day after/i.test(words)) return addDays(base, 2);
  const day = readWithChrono(words.replace(/^(?:this|coming|next) /i, '').replace(/^after/i, 'in'), base);
  if (!new RegExp(WEEKDAY, 'i').test(words)) return day;
  // "Next Saturday", said on a Wednesday, means either of two days.
  const sameWeek = calendar(day).isoWeek() === calendar(base).isoWeek();
  return day === base || (/^next/i.test(words) && sameWeek) ? null : day;
}

function dayFor(match, line, { before, after }) {
  const [, numeric, named, short, ordinal, relative] = match;
  if (numeric) return readWithChrono(numeric.replace(/^(\d\d?)[.-](\d\d?)[.-]/, '$1/$2/'), line.day);
  if (named)
    return readWithChrono(
      named
        .replace(/tarikh|the /i, '')
        .replace(/[/-](\d\d)$|'(\d\d)$/, ' 20$1$2')
        .replace(/(\d) (st|nd|rd|th)/i, '$1')
        .replace(/[ ./-]+/g, ' ')
        // Day first, or "Jan 20" would be January 2020.
        .replace(/^([a-z]+) ?(\d\d?(?:st|nd|rd|th)?)\b/i, '$2 $1'),
      line.day,
    );
  if (relative) return relativeDay(relative, line.day);
  if (short)
    return /\b(?:flat|no|plot|house|sector|floor|room)[ .:]*$|[a-z]-$/i.test(before) || short === '24/7'
      ? null
      : readWithChrono(short, line.day);
  const announced =
    /tarikh|ko|को/.test(match[0] + after.slice(0, 4)) ||
    /\b(?:on|date|month|by)(?: is| will be)?:?(?: the)? $/i.test(before) ||
    /^ (?:of )?(?:this|next) month/i.test(after);
  return announced && !/^ ?(?:and|&|,)? ?\w* ?floor/i.test(after)
    ? dayOfMonth(Number(ordinal), match.input, line.day)
    : null;
}

/** Whether the nearest telling word says that the day is for a call, a survey or the like. */
function isForSomethingElse({ before, after }) {
  const last = (pattern) => [...before.matchAll(pattern)].pop()?.index ?? -1;
  const next = (pattern) => [...after.matchAll(pattern)][0]?.index ?? Infinity;
  const [other, move] = [last(OTHER_EVENT), last(MOVE_EVENT)];
  if (other !== move)
    return (
      other > move ||
      /\b(?:survey|visit|call|delivery|joining)\b(?: date| for survey)?(?: is| on|:)* $/i.test(before)
    );
  return next(OTHER_EVENT) < Math.min(next(MOVE_EVENT), 22);
}

function candidates(line) {
  const text = IN_ENGLISH.reduce((words, [pattern, english]) => words.replace(pattern, english), line.text);
  return [...text.matchAll(SPAN)].flatMap((match) => {
    const context = aroundMatch(match);
    const stamped = /^[ ,T]*(?:at )?\d\d?:\d\d/.test(text.substr(match.index + match[0].length, 12));
    const moved = /\b(?:changed?|postponed?|preponed?|rescheduled?)\b.* to $/i.test(context.before);
    const vague = (VAGUE_BEFORE.test(context.before) && !moved) || VAGUE_AFTER.test(context.after);
    if (vague || (line.kind !== 'moveDate' && isForSomethingElse(context))) return [];
    const day = dayFor(match, line, context);
    // A bare "Date:" of the day it arrived is the message's own.
    if (
      !day ||
      (day <= line.day && line.kind !== 'moveDate' && (stamped || (line.kind === 'date' && !match[5])))
    )
      return [];
    const weight = line.kind === 'moveDate' ? 3 : match[4] || match[5] ? 1 : 2;
    return [{ day, weight, changed: CHANGED.test(text.slice(Math.max(0, match.index - 40), match.index)) }];
  });
}

/** The day of the move, when the message names exactly one. */
export function readMoveDate(message, today) {
  const found = message.lines
    .filter((line) => line.kind !== 'otherDate')
    .flatMap(candidates)
    .filter(({ day }) => day >= today && daysBetween(today, day) <= FURTHEST_DAYS);
  const corrected = found.slice(1).findLast((candidate) => candidate.changed);
  if (corrected) return corrected.day;
  const top = Math.max(...found.map((candidate) => candidate.weight));
  const days = new Set(
    found.filter((candidate) => candidate.weight === top).map((candidate) => candidate.day),
  );
  return days.size === 1 ? [...days][0] : undefined;
}
