import { BIGGEST_CITIES, CITIES_BY_STATE } from './city-list.js';

export const cityKey = (text) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s.,'-]+/g, ' ')
    .trim();

export const splitList = (list) => list.split(/,\s+/);

const BIGGEST = splitList(BIGGEST_CITIES);

/** Biggest first: the metros, then each state's first city, each state's second, and so on. */
export const CITIES = Object.entries(CITIES_BY_STATE)
  .flatMap(([stateCode, list]) =>
    splitList(list).map((entry, place) => {
      const spellings = entry.split('/');
      const metro = BIGGEST.indexOf(spellings[0]);
      return { name: spellings[0], stateCode, spellings, rank: metro < 0 ? BIGGEST.length + place : metro };
    }),
  )
  .sort((a, b) => a.rank - b.rank);

const BY_KEY = new Map(CITIES.flatMap((city) => city.spellings.map((spelling) => [cityKey(spelling), city])));

/** The built-in city that this text names, in any spelling or letter case, or null. */
export const findCity = (text) => BY_KEY.get(cityKey(text)) ?? null;

/** One spelling for a place, so that "poona" and "Pune" count together. */
export const usualCityName = (text) =>
  findCity(text)?.name ?? cityKey(text).replace(/(^| )[a-z]/g, (start) => start.toUpperCase());

/** "Pune → Bengaluru": what the price guide and the routes report group by. */
export const routeOf = ({ fromCity, toCity }) =>
  fromCity && toCity ? `${usualCityName(fromCity)} → ${usualCityName(toCity)}` : null;

const SPELLINGS = [...BY_KEY].map(([key, city]) => ({ key, city, usual: key === cityKey(city.name) }));

/** Names for what has been typed so far: the business's own cities first, then the built-in ones. */
export function suggestCities(typed, ownCities, limit = 6) {
  const key = cityKey(typed);
  const begins = (spelling) => ` ${spelling}`.includes(` ${key}`);
  const own = ownCities.filter((name) => (findCity(name)?.spellings ?? [name]).map(cityKey).some(begins));
  // One or two letters are the start of a usual name far more often than of an old one.
  const builtIn = key
    ? SPELLINGS.filter((entry) =>
        key.length > 2 ? begins(entry.key) : entry.usual && entry.key.startsWith(key),
      )
    : [];
  return [...new Set([...own, ...builtIn.map((entry) => entry.city.name)])].slice(0, limit);
}
