import { CITIES, cityKey, findCity } from '../cities.js';
import { ALSO_WORDS, LOCALITIES, SUBURB_OF } from './localities.js';

const WORDS = /[a-z\u0900-\u0963]+/gi;
const LONGEST_NAME = 3;
// "Mysore Road" and "Delhi Public School" are in other cities.
const NAMED_AFTER =
  /^[ -](?:road|rd|highway|hwy|expressway|bypass|gate|naka|public|bank|darbar|packers|bakery)\b/i;
const CUE_BEFORE = /(?:\b(?:from|to|se)|→)[ :]+$/i;
const CUE_AFTER = /^ (?:to|se|→) /i;

const LONG_SPELLINGS = CITIES.flatMap((city) =>
  city.spellings.filter((spelling) => spelling.length > 6).map((spelling) => [cityKey(spelling), city.name]),
);

/** One letter added, lost or changed, or two swapped. */
function oneSlipApart(a, b) {
  if (a[0] !== b[0] || Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const restAgrees = (skipA, skipB) => a.slice(at + skipA) === b.slice(at + skipB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at] && restAgrees(2, 2);
  return swapped || restAgrees(1, 1) || restAgrees(1, 0) || restAgrees(0, 1);
}

function misspeltCity(key) {
  if (key.length < 7) return undefined;
  const names = new Set(
    LONG_SPELLINGS.filter(([spelling]) => oneSlipApart(key, spelling)).map(([, name]) => name),
  );
  return names.size === 1 ? [...names][0] : undefined;
}

function placeAt(text, words, index) {
  const start = words[index].index;
  for (const last of words.slice(index, index + LONGEST_NAME).reverse()) {
    const end = last.index + last[0].length;
    const written = text.slice(start, end);
    if (written.length > 40 || /[\n,]/.test(written)) continue;
    const key = cityKey(written);
    const cued =
      CUE_BEFORE.test(text.slice(Math.max(0, start - 8), start)) || CUE_AFTER.test(text.slice(end, end + 5));
    const city =
      findCity(key)?.name ?? LOCALITIES.get(key) ?? (cued && last === words[index] && misspeltCity(key));
    if (city)
      return { city, start, end, locality: LOCALITIES.has(key), doubtful: ALSO_WORDS.has(key) && !cued };
  }
  return null;
}

/** Whether two names in a row are one address, as in "Wakad, Pune" or "Mumbai (Andheri)". */
function oneAddress(text, first, second) {
  const between = text.slice(first.end, second.start);
  if (between.length > 30 || /\b(?:to|se|from|and|or|drop)\b|[→\n>]|से| - /i.test(between)) return false;
  if (first.city === second.city) return first.locality || second.locality || /^[ ,(/]+$/.test(between);
  if (first.locality && !second.locality) return /^(?: (?:east|west|[ew]))?[ ,(]+$/i.test(between);
  return /^[ ,(]+$/.test(between) && Boolean(SUBURB_OF.get(second.city)?.includes(first.city));
}

/** The places that a text names, in order, as `{city, start, end, locality, doubtful}`. */
export function findPlaces(text) {
  const words = [...text.matchAll(WORDS)];
  const places = [];
  let readTo = 0;
  words.forEach((word, index) => {
    const place = word.index >= readTo && placeAt(text, words, index);
    if (!place) return;
    readTo = place.end;
    if (NAMED_AFTER.test(text.slice(place.end, place.end + 12))) return;
    const last = places.at(-1);
    if (!last || last.doubtful || !oneAddress(text, last, place)) places.push(place);
    else
      Object.assign(
        last,
        { end: place.end },
        last.locality && { city: place.city, locality: place.locality },
      );
  });
  return places;
}
