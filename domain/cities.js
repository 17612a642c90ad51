import { CITIES_BY_STATE } from './city-list.js';

export const cityKey = (text) =>
  text
    .toLowerCase()
    .replace(/[\s.,'-]+/g, ' ')
    .trim();

export const CITIES = Object.entries(CITIES_BY_STATE).flatMap(([stateCode, cities]) =>
  cities.map((spellings) => ({ name: spellings[0], stateCode, spellings })),
);

const BY_KEY = new Map(CITIES.flatMap((city) => city.spellings.map((spelling) => [cityKey(spelling), city])));

/** The built-in city that this text names, in any spelling or letter case, or null. */
export const findCity = (text) => BY_KEY.get(cityKey(text)) ?? null;

/** One spelling for a place, so that "poona" and "Pune" count together. */
export const usualCityName = (text) =>
  findCity(text)?.name ?? cityKey(text).replace(/(^| )[a-z]/g, (start) => start.toUpperCase());

/** "Pune → Bengaluru": what the price guide and the routes report group by. */
export const routeOf = ({ fromCity, toCity }) =>
  fromCity && toCity ? `${usualCityName(fromCity)} → ${usualCityName(toCity)}` : null;

/** Names for what has been typed so far: the business's own cities first, then the built-in ones. */
export function suggestCities(typed, ownCities, limit = 6) {
  const key = cityKey(typed);
  const begins = (spelling) => ` ${cityKey(spelling)}`.includes(` ${key}`);
  const own = ownCities.filter((name) => (findCity(name)?.spellings ?? [name]).some(begins));
  const builtIn = key ? CITIES.filter((city) => city.spellings.some(begins)).map((city) => city.name) : [];
  return [...new Set([...own, ...builtIn])].slice(0, limit);
}
