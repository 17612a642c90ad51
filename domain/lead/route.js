import { cityKey, usualCityName } from '../cities.js';
import { STATES } from '../states.js';
import { anyWord, around, valuesOf } from './message.js';
import { findPlaces } from './places.js';

const FROM_CUE = anyWord('from, frm, fm, ex, pick ?-?up, origin, loading, leaving', 'g');
const TO_CUE = anyWord('to, till, drop, destination, deliver, delivery, delivered, unloading', 'g');
// What may not stand between a cue and its city: "want to shift in Pune" names no destination.
const BREAKS_CUE = anyWord(
  `shift, shifting, move, moving, relocate, send, transport, know, get, be, book, ask, take, pack, need, want, have, is,
  am, are, hai, i, we, you, within, call, enquire, inquire, hire, carry, bring, do, justdial, sulekha, indiamart`,
);
const LIVES_IN =
  /\b(?:(?:currently|presently|now|stay|staying|live|living|based|located|am|i'm|are|is|lying|kept|abhi)(?: \w+)? (?:in|at)|abhi)(?: [\w]+,?){0,3} $/i;
const FROM_AFTER =
  /^\)?(?: [a-z\d]+){0,2}? ?(?:se|say|sey|theke|से|हून|ते)(?![a-z\u0900-\u0963])|^ (?:me|mein|mai) (?:hu|hoon|hun|rehta|rehti|rahta|hai|pada)\b|^ pick ?up(?![ :]*(?:from|date|on))/i;
const TO_AFTER =
  /^ (?:tak|ke liye|k liye|jana|jaana|jayega|le ja|lejana|bhej|pahuncha|(?:shift|transfer) (?:kar|ho)|drop\b|तक|जाना|भेज|ले जा|शिफ्ट)/i;
const JOINED = /^[ )]*(?:-+|2|>+|→|too?|tu|टू|ते)[ (]*$/i;
const LOCAL = anyWord(
  'within, local, locally, same city, intra.?city, inside, ke andar, (?:me|mein) hi, लोकल, में ही',
);
const NOT_THIS = /\b(?:not|instead of|earlier|last (?:year|time)|previously)(?: [a-z]+){0,4} $/i;
const NO_PLACE =
  /[@\d]|\b(?:not|no|na|nil|tbd|same|local|within|other|any|later|decided|confirm\w*|unknown|home|office|house|floor|team|packers|movers|me|you|justdial|sulekha|indiamart|facebook|website)\b/i;

const PAST_MOVE =
  /\b(?:moved|shifted|relocated)\b[^.,\n]{0,80}(?:last (?:year|time)|\bago|in 20\d\d)[^.,\n]{0,40}/gi;
const STATE_NAMES = new Set(STATES.map((state) => cityKey(state.name)));

function lastCue(pattern, text) {
  const match = [...text.matchAll(pattern)].pop();
  if (!match) return -1;
  const between = text.slice(match.index + match[0].length);
  const broken =
    BREAKS_CUE.test(between.replace(/^ (?:is|will be) /, '')) || between.trim().split(' ').length > 7;
  return broken ? -1 : match.index;
}

/** Which end of the move the words around a place make it, if they say. */
function roleOf(text, place, previous) {
  const before = text
    .slice(Math.max(previous?.end ?? 0, place.start - 70), place.start)
    .split(/[\n!?]|[a-z]{3}\. /i)
    .pop();
  const after = text.slice(place.end, place.end + 40);
  if (NOT_THIS.test(before.split(',').pop()) || /^ (?:nahi|nhi|नहीं)/i.test(after)) return 'neither';
  const [from, to] = [lastCue(FROM_CUE, before), lastCue(TO_CUE, before.replace(/→/g, 'to'))];
  if (/^ ?(?:se|से) /i.test(after)) return 'from';
  if (to > from) return 'to';
  if (from > to)
    return /\b(?:i am|i'm|this is|myself|calling|speaking)\b(?! (?:mov|shift|reloc|plan|look|go))/i.test(
      before,
    )
      ? 'home'
      : 'from';
  if (previous?.role === 'from' && /(?:\bse|theke|से)(?: [^ ]+){0,4} $|^ for $/i.test(before)) return 'to';
  if (FROM_AFTER.test(after)) return 'from';
  if (
    TO_AFTER.test(after) ||
    /\b(?:new (?:flat|house|home|office|job|place)|posting|joining)(?: is)? (?:in|at) $/i.test(before)
  )
    return 'to';
  return LIVES_IN.test(before) ? 'home' : null;
}

/** The city in a labelled value: the last one of an address, or a short name that the list lacks. */
function labelledCity(value) {
  if (value.includes('@')) return undefined;
  const places = findPlaces(value.split(/\b(?:to|near|via)\b|→/i)[0]);
  const place = places.findLast((found) => !found.doubtful && !found.locality) ?? places.at(-1);
  if (place) return place.city;
  const parts = value.split(/[,(]/).map((part) => part.replace(/[ .)-]*\d{6}|[.)]/g, '').trim());
  const town = parts
    .filter((part) => part && !STATE_NAMES.has(cityKey(part)) && !/^(?:[A-Z]{2}|India)$/.test(part))
    .pop();
  return town && /^[a-z]{3,20}(?: [a-z]{3,20})?$/i.test(town) && !NO_PLACE.test(town)
    ? usualCityName(town)
    : undefined;
}

function freeRoute(text) {
  const places = findPlaces(text);
  places.forEach((place, index) => {
    const previous = places[index - 1];
    place.role = roleOf(text, place, previous);
    if (
      previous &&
      !['to', 'neither'].includes(previous.role) &&
      JOINED.test(text.slice(previous.end, place.start))
    ) {
      [previous.role, place.role] = ['from', 'to'];
    }
  });
  // "Pune or Nashik" is undecided.
  const decided = (place) =>
    !/^(?:(?: or| ya) |\/)[a-z]/i.test(text.slice(place.end, place.end + 6)) ||
    !places.some((other) => other.start > place.end && other.start <= place.end + 4);
  const sure = places.filter((place) => place.role !== 'neither' && (!place.doubtful || Boolean(place.role)));
  const first = (role) => sure.find((place) => place.role === role);
  const to = first('to');
  const leadsOn = (place) =>
    /^[^\n.]{0,30}?(?:\bto|→) (?!shift|move|be|send)/i.test(text.slice(place.end, place.end + 45));
  const unnamed = sure.filter((place) => !place.role);
  const from =
    first('from') ??
    (to && unnamed.findLast((place) => place.end < to.start && leadsOn(place))) ??
    (to && first('home'));
  if (from || to) {
    const lone = unnamed.length === 1 && unnamed[0].city !== (from ?? to).city ? unnamed[0] : undefined;
    const [start, end] = [from ?? (lone?.end < to.start ? lone : undefined), to];
    return {
      from: start && decided(start) ? start.city : undefined,
      to: end && decided(end) ? end.city : undefined,
      sure,
    };
  }
  const sideBySide = sure.length === 2 && /^[ ,/\n]+$/.test(text.slice(sure[0].end, sure[1].start));
  return sideBySide ? { from: sure[0].city, to: sure[1].city, sure } : { from: first('home')?.city, sure };
}

/** `{fromCity, toCity}`, from labels where the message has them and from its wording where not. */
export function readRoute(message) {
  const labelled = (kind) => valuesOf(message, kind).map(labelledCity).find(Boolean);
  const text = message.text.replace(PAST_MOVE, ' ').replace(/\S{1,64}@\S+|https?:\S+/g, ' ');
  const free = freeRoute(text);
  const sourceCity = valuesOf(message, 'source').flatMap(findPlaces)[0]?.city;
  const ownCity = valuesOf(message, 'city').flatMap(findPlaces).at(-1)?.city;
  const toCity = labelled('to') ?? free.to;
  const fromCity = labelled('from') ?? sourceCity ?? free.from ?? (toCity && ownCity);
  const cities = new Set(free.sure.map((place) => place.city));
  if (cities.size !== 1) return { fromCity, toCity };
  const [only] = cities;
  const { before } = around(text, free.sure[0].start, free.sure[0].end);
  const betweenAreas =
    /\bin $/i.test(before) && /\bfrom\b[^\n.]{3,40}\bto\b/i.test(text) && !fromCity && !toCity;
  const local =
    LOCAL.test(text.replace(/within \d+|within (?:a|one|two|this|next|the) (?!city|same)/gi, '')) ||
    betweenAreas;
  return local ? { fromCity: fromCity ?? only, toCity: toCity ?? only } : { fromCity, toCity };
}
